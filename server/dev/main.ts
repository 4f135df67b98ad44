// The development entry point: the real API, with stand-ins for outside services and with sample data.
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createSmtpMailer } from '../src/adapters/mailer.ts';
import { createDiskMediaStore } from '../src/adapters/media-store.ts';
import { configSchema, parseConfig, readEnvironment } from '../src/config.ts';
import { createApp } from '../src/create-app.ts';
import { migrateDatabase, openDatabase } from '../src/db/database.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { APP_SCHEME } from '../src/html/app-pages.ts';
import type { AppEnvironment } from '../src/http/environment.ts';
import { listenForHttp } from '../src/http/http-server.ts';
import { startJobRunner } from '../src/jobs/job-runner.ts';
import { createLogger } from '../src/logger.ts';
import { loadCuratedLocations } from '../src/modules/locations/load-curated-locations.ts';
import { startSocketServer } from '../src/modules/messages/socket-server.ts';
import { startMatcher } from '../src/modules/scans/start-matcher.ts';
import { registerShutdown } from '../src/shutdown.ts';
import { runEntryPoint, StartupError } from '../src/startup-error.ts';
import { createAdjustableClock } from './adjustable-clock.ts';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databases.ts';
import { createDevRoutes } from './dev-routes.ts';
import { loadSampleCommunity } from './load-sample-community.ts';
import { loadSampleData } from './load-sample-data.ts';
import { loadSampleModeration } from './load-sample-moderation.ts';
import { loadSampleTrades } from './load-sample-trades.ts';
import { startLocalIdentityProvider } from './local-identity-provider.ts';
import { startMailInbox } from './mail-inbox.ts';
import { createFakeProcessor } from './payments/fake-processor.ts';
import { createFakeProcessorRoutes } from './payments/fake-processor-routes.ts';
import { createRecordingPushSenders } from './recording-push-sender.ts';
import { rewriteOrigins } from './rewrite-origins.ts';
import { loadSampleMarket } from './sample-market/load-sample-market.ts';

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  MEDIA_DIRECTORY: '.data/media',
  LOG_LEVEL: 'warn',
};

await runEntryPoint(async () => {
  const environment = readEnvironment();
  if (environment.NODE_ENV === 'production') {
    throw new StartupError(
      'The development server has test logins and does not run with NODE_ENV=production.',
    );
  }
  const { PORT } = parseConfig(configSchema.pick({ PORT: true }), environment);
  const httpServer = await listenForHttp(PORT);
  const url = `http://localhost:${httpServer.port}`;
  const config = parseConfig(configSchema, { ...DEFAULT_ENVIRONMENT, PUBLIC_URL: url, ...environment });
  const logger = createLogger(config.LOG_LEVEL);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);

  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const clock = createAdjustableClock();
  const inbox = await startMailInbox();
  const fakeProcessor = await createFakeProcessor(database, config.PUBLIC_URL, url);
  const identityProvider = await startLocalIdentityProvider(clock);
  const dependencies: Dependencies = {
    config,
    logger,
    database,
    clock,
    mediaStore: createDiskMediaStore(config.MEDIA_DIRECTORY),
    matcher: startMatcher(database, config.SCAN_THREAD_COUNT, logger),
    mailer: createSmtpMailer(inbox.smtpUrl, 'Lanyard <hello@example.com>'),
    paymentProcessor: fakeProcessor.processor,
    pushSenders: createRecordingPushSenders(({ title, body, path }) =>
      console.log('Push:', { title, body, path }),
    ),
    identityProviders: identityProvider.adapters,
    appUrlPrefixes: [APP_SCHEME, 'exp://', 'http://localhost:', 'http://127.0.0.1:'],
  };
  await loadCuratedLocations(dependencies);
  if (environment.SAMPLE_DATA !== 'false') {
    console.log('Loading the sample data');
    await loadSampleData(dependencies);
    await loadSampleMarket(dependencies, fakeProcessor);
    await loadSampleTrades(dependencies);
    await loadSampleCommunity(dependencies);
    await loadSampleModeration(dependencies);
  }

  const jobRunner = await startJobRunner(dependencies);
  const socketServer = await startSocketServer(dependencies, httpServer.server);
  const api = createApp(dependencies, [
    ...createDevRoutes(clock),
    ...createFakeProcessorRoutes(fakeProcessor),
  ]);
  // The browser preview is served from another origin; the phone app needs no CORS.
  httpServer.serve(
    new Hono<AppEnvironment>()
      .use(cors({ exposeHeaders: ['Date', 'Retry-After'] }))
      .use(rewriteOrigins([url, identityProvider.origin]))
      .route('/', identityProvider.authorizationPages)
      .all('*', ({ req, env }) => api.fetch(req.raw, env)),
  );

  const shutDown = registerShutdown(logger, [
    socketServer.close,
    httpServer.close,
    () => jobRunner.stop(),
    inbox.close,
    identityProvider.close,
    () => dependencies.matcher.close(),
    () => database.$client.end(),
  ]);
  process.on('disconnect', shutDown);
  console.log(`API:        ${url}\nMail inbox: ${inbox.inboxUrl}`);
  // The parent may have exited while the sample data loaded.
  if (process.send && !process.connected) shutDown();
  else process.send?.({ url, inboxUrl: inbox.inboxUrl });
});
