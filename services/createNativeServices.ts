// The services of a release or development build.
import { createMMKV } from 'react-native-mmkv';
import { readBuildConfiguration } from './buildConfiguration';
import { createPhoneServices } from './createPhoneServices';
import type { Services } from './types';

export function createNativeServices(): Services {
  const { apiUrl } = readBuildConfiguration();
  return { ...createPhoneServices(apiUrl), storage: createMMKV() };
}
