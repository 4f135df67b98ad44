import { AppState, type AppStateStatus } from 'react-native';
import { appActivity } from './appActivity';

function listReports(states: AppStateStatus[]): boolean[] {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const reports: boolean[] = [];
  appActivity.subscribe((isForeground) => reports.push(isForeground));
  for (const state of states) addEventListener.mock.lastCall?.[1](state);
  return reports;
}

test('leaving the app and returning are each reported once', () => {
  expect(listReports(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});

test('a system overlay is not reported', () => {
  expect(listReports(['inactive', 'active'])).toEqual([]);
});
