// Reports whether the server is reachable, from the system's network state and from probes of `/health`.
import NetInfo from '@react-native-community/netinfo';
import type { AppActivity, Connectivity } from './types';

const PROBE_TIMEOUT_MS = 10_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;
/** A failed probe is repeated after this delay, and only a second failure counts as offline. */
const CONFIRMATION_DELAY_MS = 1_000;

/** Any response proves the connection; a request reports the server's own errors. */
function probeServer(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`, { method: 'HEAD', signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }).then(
    () => true,
    () => false,
  );
}

/** Probes until the returned function is called. */
function startProbing(apiUrl: string, listener: (isOnline: boolean) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function runProbe(): Promise<void> {
    const isReachable = await probeServer(apiUrl);
    if (isStopped) return;
    failureCount = isReachable ? 0 : failureCount + 1;
    if (failureCount === 1) return scheduleProbe(CONFIRMATION_DELAY_MS);
    scheduleProbe(isReachable ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS);
    listener(isReachable);
  }

  function scheduleProbe(delayMs: number): void {
    timer = setTimeout(() => void runProbe(), delayMs);
  }

  void runProbe();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

export function createConnectivity(apiUrl: string, appActivity: AppActivity): Connectivity {
  // NetInfo's own probe asks a Google host, and reports offline after one failure.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let stopProbing: (() => void) | undefined;
      const subscriptions = [
        NetInfo.addEventListener(({ isConnected }) => {
          stopProbing?.();
          if (isConnected === false) listener(false);
          else stopProbing = startProbing(apiUrl, listener);
        }),
        // iOS sends no network events to an app in the background.
        appActivity.subscribe((isForeground) => isForeground && void NetInfo.refresh()),
      ];
      return () => {
        stopProbing?.();
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },
  };
}
