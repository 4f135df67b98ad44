// The services of a release or development build.
import { createMMKV } from 'react-native-mmkv';
import { readBuildConfiguration } from './buildConfiguration';
import { createCrashReporter } from './crashReporter';
import { createPhoneServices } from './createPhoneServices';
import { createPush } from './push';
import type { Services } from './types';

export function createNativeServices(): Services {
  const { apiUrl, appVersion, contactEmail, sentryDsn } = readBuildConfiguration();
  return {
    ...createPhoneServices(apiUrl),
    appVersion,
    contactEmail,
    storage: createMMKV(),
    push: createPush(),
    crashReporter: createCrashReporter(sentryDsn),
  };
}
