// Chooses the tab that a cold start opens on.
import type { KeyValueStorage } from '../services/types';
import { defineStoredValue } from '../store/storedValue';
import type { TabParamList } from './types';

interface TabVisit {
  tabName: keyof TabParamList;
  leftAt: number;
}

/** Covers an afternoon at a trading event, during which the system may end the app several times. */
const RESTORATION_PERIOD_MS = 4 * 60 * 60 * 1000;

const storedTabVisit = defineStoredValue<TabVisit>('tabVisit', 1);

export function saveTabVisit(storage: KeyValueStorage, visit: TabVisit): void {
  storedTabVisit.write(storage, visit);
}

export function readInitialTab(storage: KeyValueStorage, now: number): keyof TabParamList {
  const visit = storedTabVisit.read(storage);
  return visit && now - visit.leftAt < RESTORATION_PERIOD_MS ? visit.tabName : 'Discover';
}
