// The phone's real services, with stand-ins for the native modules that Expo Go lacks.
import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { createPhoneServices } from '../services/createPhoneServices';
import type { KeyValueStorage } from '../services/types';
import { createPushStandIn } from './createPushStandIn';
import type { DevEnvironment } from './DevApp';
import { getDevApiUrl } from './devApiUrl';
import { DEV_BUILD_SERVICES } from './devBuild';

/** Stands in for MMKV with one file per key. */
function createFileStorage(): KeyValueStorage {
  const directory = new Directory(Paths.document, 'storage');
  directory.create({ idempotent: true });
  const getFile = (key: string) => new File(directory, btoa(key).replaceAll('/', '_'));
  return {
    getString: (key) => (getFile(key).exists ? getFile(key).textSync() : undefined),
    set: (key, value) => getFile(key).write(value),
    getAllKeys: () => directory.list().map(({ name }) => atob(name.replaceAll('_', '/'))),
    remove(key) {
      if (getFile(key).exists) getFile(key).delete();
    },
  };
}

export function createExpoGoServices(): DevEnvironment {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const storage = createFileStorage();
  const services = {
    ...createPhoneServices(getDevApiUrl(hostname)),
    ...DEV_BUILD_SERVICES,
    storage,
    push: createPushStandIn(storage),
  };
  return { services, showsTestLogins: true };
}
