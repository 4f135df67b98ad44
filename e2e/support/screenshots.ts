// Writes the current screen to screenshots/, light and dark, and checks its accessibility in both themes.
import { expect, type Locator, type Page } from '@playwright/test';
import { listAccessibilityViolations } from './accessibility';
import { DISPLAY } from './display';

/** Longer than any sheet, fade or spring in the app. */
const SETTLE_MS = 500;
const OUTPUT_DIRECTORY = `screenshots/${DISPLAY.width}x${DISPLAY.height}-text-${DISPLAY.textScale}`;

/** Waits for `content`, the element that shows that the state has been reached. */
export async function captureScreen(page: Page, name: string, content: Locator): Promise<void> {
  await content.first().waitFor();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.waitForFunction(() =>
      Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
    );
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` });
    expect.soft(await listAccessibilityViolations(page), `${name}-${colorScheme}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
