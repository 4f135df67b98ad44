// Ends the process in an orderly way on SIGINT or SIGTERM.
import type { Logger } from './logger.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs `steps` in order and exits. Returns the function that the signals call. */
export function registerShutdown(logger: Logger, steps: (() => Promise<unknown>)[]): () => void {
  let isShuttingDown = false;

  async function runSteps(): Promise<void> {
    for (const step of steps) await step();
  }

  function shutDown(): void {
    if (isShuttingDown) return;
    isShuttingDown = true;
    logger.info('Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    runSteps().then(
      () => process.exit(0),
      (error: unknown) => {
        logger.error({ error }, 'Shutdown failed');
        process.exit(1);
      },
    );
  }

  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  return shutDown;
}
