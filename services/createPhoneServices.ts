// The services that need no custom native module, so they run in a release build and in Expo Go alike.
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { appActivity } from './appActivity';
import { browser } from './browser';
import { createConnectivity } from './connectivity';
import { deviceLocation } from './deviceLocation';
import { imageCache } from './imageCache';
import { NativeMap } from './NativeMap';
import { photos } from './photos';
import { pickSpreadsheet } from './pickSpreadsheet';
import { revocationQueue } from './revocationQueue';
import { sharing } from './sharing';
import { openSocket } from './socket';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';
import { uploadFile } from './uploadFile';

export function createPhoneServices(
  apiUrl: string,
): Omit<Services, 'appVersion' | 'contactEmail' | 'storage' | 'push' | 'crashReporter'> {
  return {
    apiUrl,
    now: Date.now,
    createId: randomUUID,
    tokenStorage,
    revocationQueue,
    connectivity: createConnectivity(apiUrl, appActivity),
    appActivity,
    openSocket,
    files: { pickSpreadsheet, uploadFile },
    photos,
    imageCache,
    sharing,
    browser,
    systemSettings: { open: openSettings },
    openUrl: openURL,
    deviceLocation,
    Map: NativeMap,
  };
}
