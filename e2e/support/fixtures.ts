// The `test` of every flow: a dev server per worker, and `openApp`, which opens the preview as a phone.
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { startDevServer, type DevServer } from '../../dev/startDevServer';
import { ApiClient } from './apiClient';
import { CAMERA_FILE, createLaunchOptions } from './chromium';
import { copyDatabase, createServerEnvironment, dropDatabase } from './databases';
import { DISPLAY } from './display';
import { simulateTextScale } from './textScale';

interface OpenAppOptions extends BrowserContextOptions {
  /** A collector's handle, or a client that is signed in. Without it, the app opens on Sign-in. */
  as?: string | ApiClient;
  isGuest?: boolean;
  /** A path from navigation/linking.ts. */
  path?: string;
  /** Runs before the first page load, for example to intercept requests. */
  prepare?: (page: Page) => Promise<unknown>;
}

export type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

interface TestFixtures {
  /** A guest's client; `signIn` gives a collector's. */
  api: ApiClient;
  openApp: OpenApp;
}

interface WorkerFixtures {
  /** Files with the same name may share a server. A file that advances the clock sets a name of its own. */
  serverName: string;
  server: DevServer;
  previewUrl: string;
}

const PHONE: BrowserContextOptions = {
  viewport: { width: DISPLAY.width, height: DISPLAY.height },
  deviceScaleFactor: DISPLAY.pixelRatio,
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
};
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  launchOptions: [
    async ({}, provide) => {
      await provide(createLaunchOptions());
      await rm(CAMERA_FILE, { force: true });
    },
    { scope: 'worker' },
  ],

  serverName: ['shared', { scope: 'worker', option: true }],

  server: [
    async ({ serverName }, provide) => {
      const templateName = process.env.E2E_TEMPLATE as string;
      const databaseName = `lanyard_e2e_${process.pid}_${serverName}`;
      await copyDatabase(templateName, databaseName);
      const server = await startDevServer(createServerEnvironment(databaseName, templateName), {
        isQuiet: true,
      });
      await provide(server);
      await server.stop();
      await dropDatabase(databaseName);
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  previewUrl: [
    async ({}, provide) => {
      const staticServer = createServer(
        sirv(path.resolve(__dirname, '../../dev/dist'), { single: true, dotfiles: true }),
      );
      await once(staticServer.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://localhost:${(staticServer.address() as AddressInfo).port}`);
      staticServer.close();
    },
    { scope: 'worker' },
  ],

  api: ({ server }, provide) => provide(new ApiClient(server.url)),

  openApp: async ({ browser, api, previewUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ as, isGuest, path: initialPath = '/', prepare, ...contextOptions } = {}) => {
      const client = typeof as === 'string' ? await api.signIn(as) : as;
      const localStorage = [
        { name: PREVIEW_STORAGE_KEYS.apiUrl, value: api.serverUrl },
        { name: PREVIEW_STORAGE_KEYS.token, value: client?.token ?? '' },
        { name: PREVIEW_STORAGE_KEYS.hidesTestLogins, value: 'true' },
      ];
      const context = await browser.newContext({
        ...PHONE,
        baseURL: previewUrl,
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      if (DISPLAY.textScale !== 1) await simulateTextScale(context, DISPLAY.textScale);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await prepare?.(page);
      await (
        await context.newCDPSession(page)
      ).send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(initialPath);
      // A link needs no choice on Sign-in: it opens for a guest.
      if (isGuest && initialPath === '/')
        await page.getByRole('button', { name: 'Browse as a guest' }).click();
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
