// What a release build gets from its configuration and from Sentry.
import { version } from '../package.json';
import type { Services } from '../services/types';

export const DEV_BUILD_SERVICES: Pick<Services, 'appVersion' | 'contactEmail' | 'crashReporter'> = {
  appVersion: version,
  contactEmail: 'hello@example.com',
  crashReporter: { reportError: (error) => console.error(error), setUserId: () => {} },
};
