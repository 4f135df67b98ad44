// Reports crashes and unhandled errors to Sentry. Without a DSN, or when Sentry is unreachable, nothing happens.
import * as Sentry from '@sentry/react-native';
import { scrubCrashEvent } from '../utils/scrubCrashEvent';
import type { CrashReporter } from './types';

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs would hold URLs, labels of tapped controls and console output. Zero also covers the native SDKs.
    maxBreadcrumbs: 0,
    beforeSend: scrubCrashEvent,
  });
  return {
    reportError: (error) => void Sentry.captureException(error),
    setUserId: (id) => Sentry.setUser(id === null ? null : { id }),
  };
}
