// Writes the current screen to screenshots/, light and dark.
import type { Locator, Page } from '@playwright/test';

/** Longer than any sheet, fade or spring in the app. */
const SETTLE_MS = 500;

/** Waits for `content`, the element that shows that the state has been reached. */
export async function captureScreen(page: Page, name: string, content: Locator): Promise<void> {
  await content.first().waitFor();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.waitForFunction(() =>
      Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
    );
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
