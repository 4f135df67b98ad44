import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';
import type { AppActivity } from './types';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));

const probe = jest.fn<Promise<Response>, []>();
const listener = jest.fn<void, [boolean]>();
const subscribeToActivity = jest.fn<() => void, Parameters<AppActivity['subscribe']>>(() => () => {});
const PROBE_ERROR = new TypeError('The request was dropped.');
let unsubscribe: () => void;

function reportNetwork(isConnected: boolean): void {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

const listStates = () => listener.mock.calls.flat();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  globalThis.fetch = probe.mockReset().mockResolvedValue(new Response(null));
  unsubscribe = createConnectivity('http://127.0.0.1', { subscribe: subscribeToActivity }).subscribe(
    listener,
  );
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('one lost probe is not reported as offline', async () => {
  probe.mockRejectedValueOnce(PROBE_ERROR);
  reportNetwork(true);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(listStates()).toEqual([true]);
});

test('two lost probes in a row are reported as offline until a probe succeeds', async () => {
  probe.mockRejectedValueOnce(PROBE_ERROR).mockRejectedValueOnce(PROBE_ERROR);
  reportNetwork(true);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(listStates()).toEqual([false, true]);
});

test('a server error counts as online', async () => {
  probe.mockResolvedValue(new Response(null, { status: 503 }));
  reportNetwork(true);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(listStates()).toEqual([true]);
});

test('losing the network is reported without a probe', () => {
  reportNetwork(false);
  expect(listStates()).toEqual([false]);
});

test('a probe that succeeds after the network was lost is ignored', async () => {
  reportNetwork(true);
  reportNetwork(false);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(listStates()).toEqual([false]);
});

test('returning to the app reads the network state again', () => {
  subscribeToActivity.mock.lastCall?.[0](true);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
