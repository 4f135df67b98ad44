// Imports and exports CSV files through the app's screens.
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { chooseFile, tapButton } from './actions';

/** Starts on Import and export, and ends on the file's preview. */
export function chooseCsv(page: Page, text: string): Promise<void> {
  return chooseFile(page, () => tapButton(page, 'Choose a file'), {
    name: 'My pins.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

/** The preview downloads what a phone would hand to its share sheet. */
export async function readSharedFile(page: Page, buttonName: string | RegExp): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}

export const MIXED_CSV = `Pin name,Set,Qty,Condition,Paid
Sprinkle Donut,Park Treats,2,Mint,$9
Finch the Fox,,1,Good,$12
Carousel Waltz,,1,,
Night Watch Owl,Forest Folk,1,,
Pirate Parrot 1998,,1,,
Boo Crew,,several,,`;
