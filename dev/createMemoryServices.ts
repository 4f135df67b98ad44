// In-memory services for tests and benchmarks. They import nothing native, so plain Node runs them.
import { randomUUID } from 'node:crypto';
import type { KeyValueStorage, Services } from '../services/types';
import { createPushStandIn } from './createPushStandIn';
import { DEV_BUILD_SERVICES } from './devBuild';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

export function createMemoryServices(overrides: Partial<Services> = {}): Services {
  let token: string | null = null;
  let queuedTokens: string[] = [];
  return {
    ...DEV_BUILD_SERVICES,
    apiUrl: 'http://127.0.0.1',
    now: Date.now,
    createId: randomUUID,
    storage: createMemoryStorage(),
    tokenStorage: {
      readToken: () => token,
      writeToken: async (nextToken) => {
        token = nextToken;
      },
    },
    revocationQueue: {
      readTokens: () => queuedTokens,
      writeTokens(tokens) {
        queuedTokens = tokens;
      },
    },
    connectivity: { subscribe: () => () => {} },
    appActivity: { subscribe: () => () => {} },
    openSocket: () => ({ send: () => {}, close: () => {} }),
    files: {
      pickSpreadsheet: async () => null,
      async uploadFile({ url, headers, signal }) {
        const response = await fetch(new Request(url, { method: 'POST', headers, signal }));
        return { status: response.status, body: await response.text() };
      },
    },
    photos: {
      pickFromGallery: async () => ['file:///gallery.jpg'],
      takeWithSystemCamera: async () => ['file:///camera.jpg'],
      convertToJpeg: async (uri, { maxDimension }) => ({ uri, width: maxDimension, height: maxDimension }),
    },
    imageCache: { prefetch: async () => true },
    sharing: { shareCsvFile: async () => {}, shareViewAsPicture: async () => {}, shareLink: async () => {} },
    browser: { openPage: async () => {} },
    systemSettings: { open: async () => {} },
    openUrl: async () => {},
    deviceLocation: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      getCoordinate: async () => ({ lat: 28.4177, lng: -81.5812 }),
    },
    Map: () => null,
    push: createPushStandIn(createMemoryStorage()),
    ...overrides,
  };
}
