// Opens the Scan tab with a photo in front of the fake camera.
import type { Page } from '@playwright/test';
import type { ApiClient } from './apiClient';
import type { OpenApp } from './fixtures';
import { setCameraPhoto } from './photos';

export async function openCamera(openApp: OpenApp, as: string | ApiClient, photo: Buffer): Promise<Page> {
  await setCameraPhoto(photo);
  const page = await openApp({ as, path: '/scan', permissions: ['camera'] });
  // In a browser expo-camera reports that it is ready before the first frame has arrived.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  return page;
}
