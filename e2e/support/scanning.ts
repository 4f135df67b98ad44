// Opens the Scan tab with a photo in front of the fake camera.
import type { Page } from '@playwright/test';
import type { ApiClient } from './apiClient';
import type { OpenApp } from './fixtures';
import { setCameraPhoto } from './photos';

export async function openCamera(openApp: OpenApp, as: string | ApiClient, photo: Buffer): Promise<Page> {
  await setCameraPhoto(photo);
  return openApp({ as, path: '/scan', permissions: ['camera'] });
}

/** Sets the browser's camera permission to "denied", as a collector's earlier refusal does on a phone. */
export async function denyCamera(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    permission: { name: 'camera' },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
}
