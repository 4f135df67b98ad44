// The browser's permissions, as a collector would have answered them on a phone.
import type { Page } from '@playwright/test';

export const AT_MAGIC_KINGDOM = {
  permissions: ['geolocation'],
  geolocation: { latitude: 28.4152, longitude: -81.5826 },
};

async function denyPermission(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    permission: { name },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
}

export const denyCamera = (page: Page) => denyPermission(page, 'camera');
export const denyLocation = (page: Page) => denyPermission(page, 'geolocation');
