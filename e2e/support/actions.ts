// What a collector does and sees, by role and label.
import type { Locator, Page } from '@playwright/test';

/** Screens lower in the stack are hidden from the accessibility tree, so a role finds only what is on top. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true }).last();
}

/** The topmost open sheet. */
export function getSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export async function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).click();
}

/** A bottom tab or a segment, whatever count follows its name. */
export async function tapTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function fillField(scope: Page | Locator, label: string, text: string): Promise<void> {
  await scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Answers the file chooser that `openChooser` opens, as the phone's gallery would. */
export async function chooseFile(
  page: Page,
  openChooser: () => Promise<unknown>,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles(file);
}
