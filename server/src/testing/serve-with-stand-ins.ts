// The body of a child process that serves the API with stand-ins for outside services, and runs no jobs.
import { createFixedScoreMatcher } from '../../dev/fixed-score-matcher.ts';
import { createFakeProcessor } from '../../dev/payments/fake-processor.ts';
import { createDiskMediaStore } from '../adapters/media-store.ts';
import { systemClock } from '../clock.ts';
import { configSchema, parseConfig } from '../config.ts';
import { createApp } from '../create-app.ts';
import { openDatabase } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Route } from '../http/define-route.ts';
import { listenForHttp } from '../http/http-server.ts';
import { createLogger } from '../logger.ts';
import { startSocketServer } from '../modules/messages/socket-server.ts';

export interface ProcessStatistics {
  statementCount: number;
  peakMemoryBytes: number;
}

/** Sends the parent its URL, and answers each later message with `ProcessStatistics`. */
export async function serveWithStandIns(
  extraRoutes: Route[] = [],
  overrides: Partial<Dependencies> = {},
): Promise<void> {
  const httpServer = await listenForHttp(0, '127.0.0.1');
  const url = `http://127.0.0.1:${httpServer.port}`;
  const config = parseConfig(configSchema, { ...process.env, PUBLIC_URL: url });
  const logger = createLogger(config.LOG_LEVEL);
  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  let statementCount = 0;
  database.$client.on('connect', (client) => client.on('drain', () => statementCount++));

  const dependencies: Dependencies = {
    config,
    logger,
    database,
    clock: systemClock,
    mediaStore: createDiskMediaStore(config.MEDIA_DIRECTORY),
    matcher: createFixedScoreMatcher(database),
    mailer: { send: () => Promise.resolve() },
    paymentProcessor: (await createFakeProcessor(database, url, url)).processor,
    pushSenders: {},
    identityProviders: [],
    appUrlPrefixes: [],
    ...overrides,
  };
  await startSocketServer(dependencies, httpServer.server);
  httpServer.serve(createApp(dependencies, extraRoutes));

  process.on('message', () => {
    const peakMemoryBytes = process.resourceUsage().maxRSS * 1024;
    process.send?.({ statementCount, peakMemoryBytes } satisfies ProcessStatistics);
  });
  process.on('disconnect', () => process.exit());
  process.send?.(url);
}
