// The production entry point: validates the configuration, creates the adapters and serves the API.
import { createConfiguredIdentityProviders } from './adapters/configured-identity.ts';
import { createConfiguredPushSenders } from './adapters/configured-push.ts';
import { createSmtpMailer } from './adapters/mailer.ts';
import { createDiskMediaStore } from './adapters/media-store.ts';
import { createStripeProcessor } from './adapters/stripe-processor.ts';
import { systemClock } from './clock.ts';
import { parseConfig, productionConfigSchema, readEnvironment } from './config.ts';
import { createApp } from './create-app.ts';
import { migrateDatabase, openDatabase } from './db/database.ts';
import type { Dependencies } from './dependencies.ts';
import { APP_SCHEME } from './html/app-pages.ts';
import { listenForHttp } from './http/http-server.ts';
import { startJobRunner } from './jobs/job-runner.ts';
import { createLogger } from './logger.ts';
import { loadCuratedLocations } from './modules/locations/load-curated-locations.ts';
import { startSocketServer } from './modules/messages/socket-server.ts';
import { startMatcher } from './modules/scans/start-matcher.ts';
import { registerShutdown } from './shutdown.ts';
import { runEntryPoint, StartupError } from './startup-error.ts';

await runEntryPoint(async () => {
  const environment = readEnvironment();
  const config = parseConfig(productionConfigSchema, environment);
  const identityProviders = createConfiguredIdentityProviders(environment);
  const pushSenders = createConfiguredPushSenders(environment);
  const logger = createLogger(config.LOG_LEVEL);
  const mediaStore = createDiskMediaStore(config.MEDIA_DIRECTORY);
  await mediaStore.put('write-check', new Uint8Array()).catch(() => {
    throw new StartupError(`Cannot write to MEDIA_DIRECTORY ${config.MEDIA_DIRECTORY}.`);
  });
  await migrateDatabase(config.DATABASE_URL, logger);
  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);

  const dependencies: Dependencies = {
    config,
    logger,
    database,
    clock: systemClock,
    mediaStore,
    matcher: startMatcher(database, config.SCAN_THREAD_COUNT, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    paymentProcessor: createStripeProcessor({
      apiUrl: config.STRIPE_API_URL,
      secretKey: config.STRIPE_SECRET_KEY,
      webhookSecret: config.STRIPE_WEBHOOK_SECRET,
    }),
    pushSenders,
    identityProviders,
    appUrlPrefixes: [APP_SCHEME],
  };
  await loadCuratedLocations(dependencies);

  const jobRunner = await startJobRunner(dependencies);
  const httpServer = await listenForHttp(config.PORT);
  const socketServer = await startSocketServer(dependencies, httpServer.server);
  httpServer.serve(createApp(dependencies));
  logger.info({ port: httpServer.port }, 'Listening');

  registerShutdown(logger, [
    socketServer.close,
    httpServer.close,
    () => jobRunner.stop(),
    () => dependencies.matcher.close(),
    () => database.$client.end(),
  ]);
});
