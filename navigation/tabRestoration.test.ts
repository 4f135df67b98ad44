import { createMemoryStorage } from '../dev/createMemoryServices';
import { readInitialTab, saveTabVisit } from './tabRestoration';

const HOUR_MS = 60 * 60 * 1000;

test('opens Discover on the first start', () => {
  expect(readInitialTab(createMemoryStorage(), 0)).toBe('Discover');
});

test('reopens the tab that was left an hour ago', () => {
  const storage = createMemoryStorage();
  saveTabVisit(storage, { tabName: 'Collection', leftAt: 0 });
  expect(readInitialTab(storage, HOUR_MS)).toBe('Collection');
});

test('opens Discover the next day', () => {
  const storage = createMemoryStorage();
  saveTabVisit(storage, { tabName: 'Collection', leftAt: 0 });
  expect(readInitialTab(storage, 24 * HOUR_MS)).toBe('Discover');
});
