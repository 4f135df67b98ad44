// Sends graphile-worker's warnings and errors to the server's log.
import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from '../logger.ts';

export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
  });
}
