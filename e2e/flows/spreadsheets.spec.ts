import type { PinPage } from '../../api/generated';
import { getButton, getHeading, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { expect, test } from '../support/fixtures';
import { dropRequests, restoreRequests } from '../support/network';
import { chooseCsv, MIXED_CSV, readSharedFile } from '../support/spreadsheets';

test('a file is previewed, an ambiguous row is chosen by picture, and the pins are added', async ({
  openApp,
}) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/collection' });
  await tapButton(page, 'Import a spreadsheet');
  await chooseCsv(page, MIXED_CSV);
  await tapTab(page, 'Choose');
  await page.getByRole('radio', { name: /^Night Watch Owl/ }).click();
  await tapButton(page, 'Import 4 rows');
  await tapButton(page, 'See my collection');
  await expect(getButton(page, /^Night Watch Owl/)).toBeVisible();
});

test('unknown rows are saved as a file', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/spreadsheets' });
  await chooseCsv(page, MIXED_CSV);
  await tapTab(page, 'Unknown');
  expect(await readSharedFile(page, 'Save these rows as a file')).toContain('Pirate Parrot 1998');
});

test('each of a collector’s exports imports into a new account unchanged', async ({ openApp }) => {
  const original = await openApp({ as: 'kenji', path: '/spreadsheets' });
  const copy = await openApp({ as: createUniqueHandle(), path: '/spreadsheets' });
  for (const listName of [/^Owned/, /^Wishlist/, /^Boards/]) {
    const exportedText = await readSharedFile(original, listName);
    await chooseCsv(copy, exportedText);
    await tapButton(copy, /^Import \d+ rows/);
    await getHeading(copy, /^Added/).waitFor();
    await tapButton(copy, 'Back');
    expect(await readSharedFile(copy, listName)).toBe(exportedText);
  }
});

test('a file of 10,000 rows shows its progress, and resumes after a lost connection', async ({
  openApp,
  api,
}) => {
  const newest = await api.get<PinPage>('/pins?limit=100');
  const pins = [
    ...newest.items,
    ...(await api.get<PinPage>(`/pins?limit=100&cursor=${newest.nextCursor}`)).items,
  ];
  const rows = Array.from({ length: 10_000 }, (_, index) => pins[index % pins.length]?.externalId);
  const page = await openApp({ as: createUniqueHandle(), path: '/spreadsheets' });
  await chooseCsv(page, ['Catalog number', ...rows].join('\n'));
  await dropRequests(page, /import-batches/);
  let hasPassedOneBatch = false;
  await page.route('**/import-batches', (route) => {
    const outcome = hasPassedOneBatch ? route.fallback() : route.continue();
    hasPassedOneBatch = true;
    return outcome;
  });
  await tapButton(page, 'Import 10,000 rows');
  await expect(page.getByRole('progressbar', { name: 'Import progress' })).toHaveAttribute(
    'aria-valuenow',
    '1',
  );
  await getButton(page, 'Retry').waitFor();
  await restoreRequests(page);
  await tapButton(page, 'Retry');
  await expect(getHeading(page, 'Added 200 pins')).toBeVisible();
});
