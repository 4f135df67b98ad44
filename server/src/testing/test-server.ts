// Starts the API on loopback for one test file, with its own database, media directory and clock.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.ts';
import { createFixedScoreMatcher } from '../../dev/fixed-score-matcher.ts';
import { createFakeProcessor } from '../../dev/payments/fake-processor.ts';
import { createRecordingPushSenders, type RecordedPush } from '../../dev/recording-push-sender.ts';
import type { Email } from '../adapters/mailer.ts';
import { createDiskMediaStore } from '../adapters/media-store.ts';
import { addMilliseconds } from '../clock.ts';
import { configSchema, type Environment, parseConfig } from '../config.ts';
import { createApp } from '../create-app.ts';
import { openDatabase } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { APP_SCHEME } from '../html/app-pages.ts';
import { listenForHttp } from '../http/http-server.ts';
import { runDueJobs } from '../jobs/job-runner.ts';
import { createLogger } from '../logger.ts';
import { startSocketServer } from '../modules/messages/socket-server.ts';
import { createTestClient } from './test-client.ts';

/** A clock that moves only when a test advances it. */
function createFakeClock(startTime = new Date()) {
  let time = startTime;
  return {
    now: () => time,
    advance(milliseconds: number) {
      time = addMilliseconds(time, milliseconds);
    },
  };
}

/** Call once at the top level of a test file: `const server = await startTestServer()`. */
export async function startTestServer(environment: Environment = {}) {
  const templateUrl = inject('templateDatabaseUrl');
  const databaseUrl = `${templateUrl}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-test-'));
  const httpServer = await listenForHttp(0, '127.0.0.1');
  const url = `http://127.0.0.1:${httpServer.port}`;

  const config = parseConfig(configSchema, {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: url,
    LOG_LEVEL: 'error',
    ...environment,
  });
  const logger = createLogger(config.LOG_LEVEL);
  const database = openDatabase(databaseUrl, config.DATABASE_POOL_SIZE, logger);
  const clock = createFakeClock();
  const sentPushes: RecordedPush[] = [];
  const sentEmails: Email[] = [];
  const fakeProcessor = await createFakeProcessor(database, url, url);
  const dependencies: Dependencies = {
    config,
    logger,
    database,
    clock,
    mediaStore: createDiskMediaStore(mediaDirectory),
    matcher: createFixedScoreMatcher(database),
    pushSenders: createRecordingPushSenders((push) => sentPushes.push(push)),
    identityProviders: [],
    appUrlPrefixes: [APP_SCHEME],
    mailer: { send: (email) => Promise.resolve(void sentEmails.push(email)) },
    paymentProcessor: fakeProcessor.processor,
  };
  const socketServer = await startSocketServer(dependencies, httpServer.server);
  httpServer.serve(createApp(dependencies));

  afterAll(async () => {
    await socketServer.close();
    httpServer.server.closeAllConnections();
    await httpServer.close();
    await database.$client.end();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });

  return {
    url,
    /** Routes read this object on each request, so a test may replace or spy on its members. */
    dependencies,
    database,
    clock,
    sentEmails,
    sentPushes,
    fakeProcessor,
    guest: createTestClient(url),
    runDueJobs: () => runDueJobs(dependencies),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
