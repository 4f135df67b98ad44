// Everything that routes, operations and jobs receive from an entry point.
import type { IdentityProvider } from './adapters/identity-provider.ts';
import type { Mailer } from './adapters/mailer.ts';
import type { MediaStore } from './adapters/media-store.ts';
import type { PaymentProcessor } from './adapters/payment-processor.ts';
import type { PushSenders } from './adapters/push-sender.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { Logger } from './logger.ts';
import type { Matcher } from './matcher/matcher.ts';

export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  mediaStore: MediaStore;
  mailer: Mailer;
  paymentProcessor: PaymentProcessor;
  pushSenders: PushSenders;
  matcher: Matcher;
  identityProviders: IdentityProvider[];
  /** Where a provider's response may be sent: the app's own scheme, and in development Expo Go and the preview. */
  appUrlPrefixes: string[];
}
