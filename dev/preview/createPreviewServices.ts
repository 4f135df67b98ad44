// Browser stand-ins for the phone's services.
import { randomUUID } from 'expo-crypto';
import { captureRef } from 'react-native-view-shot';
import { appActivity } from '../../services/appActivity';
import { deviceLocation } from '../../services/deviceLocation';
import { imageCache } from '../../services/imageCache';
import { photos } from '../../services/photos';
import { pickSpreadsheet } from '../../services/pickSpreadsheet';
import { openSocket } from '../../services/socket';
import type { Browser, Connectivity, KeyValueStorage, Services, Sharing } from '../../services/types';
import { createPushStandIn } from '../createPushStandIn';
import { DEV_BUILD_SERVICES } from '../devBuild';
import { PreviewMap } from './PreviewMap';
import { PREVIEW_STORAGE_KEYS } from './storageKeys';
import { uploadFile } from './uploadFile';

const storage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

/** To tap a notification in the preview, dispatch a `notificationtap` event whose `detail` is its path. */
function subscribeToNotificationTaps(listener: (path: string) => void) {
  const reportTap = (event: Event) => listener((event as CustomEvent<string>).detail);
  window.addEventListener('notificationtap', reportTap);
  return () => window.removeEventListener('notificationtap', reportTap);
}

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** A browser has no share sheet for files, so a file is downloaded. */
const sharing: Sharing = {
  async shareCsvFile(fileName, content) {
    downloadFile(URL.createObjectURL(new Blob([content], { type: 'text/csv' })), fileName);
  },
  async shareViewAsPicture(viewRef, title) {
    const href = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
    downloadFile(href, `${title}.png`);
  },
  shareLink: async (url) => void window.open(url),
};

const POPUP_CHECK_INTERVAL_MS = 300;

const browser: Browser = {
  async openPage(url) {
    const popup = window.open(url, '_blank', 'popup,width=420,height=760');
    if (!popup) throw new Error('The browser blocked the popup.');
    while (!popup.closed) await new Promise((resolve) => setTimeout(resolve, POPUP_CHECK_INTERVAL_MS));
  },
};

export function createPreviewServices(apiUrl: string): Services {
  return {
    ...DEV_BUILD_SERVICES,
    apiUrl,
    now: () => Date.now(),
    createId: randomUUID,
    storage,
    push: createPushStandIn(storage, subscribeToNotificationTaps),
    tokenStorage: {
      readToken: () => localStorage.getItem(PREVIEW_STORAGE_KEYS.token) || null,
      writeToken: async (token) => localStorage.setItem(PREVIEW_STORAGE_KEYS.token, token ?? ''),
    },
    revocationQueue: {
      readTokens: () =>
        JSON.parse(localStorage.getItem(PREVIEW_STORAGE_KEYS.revocationQueue) ?? '[]') as string[],
      writeTokens: (tokens) =>
        localStorage.setItem(PREVIEW_STORAGE_KEYS.revocationQueue, JSON.stringify(tokens)),
    },
    connectivity,
    appActivity,
    openSocket,
    files: { pickSpreadsheet, uploadFile },
    photos,
    imageCache,
    sharing,
    browser,
    openUrl: async (url) =>
      url.startsWith('geo:')
        ? window.alert(`On a phone this opens the maps app at ${url}`)
        : window.open(url),
    deviceLocation,
    Map: PreviewMap,
    systemSettings: {
      open: async () =>
        window.alert('On a phone this opens Settings. Here, use the site settings in the address bar.'),
    },
  };
}
