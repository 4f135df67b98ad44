import { getButton, getHeading, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { test } from '../support/fixtures';
import { dropRequests, restoreRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { chooseCsv, MIXED_CSV } from '../support/spreadsheets';

test('import', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/spreadsheets' });
  await captureScreen(page, 'spreadsheets/start', getButton(page, 'Choose a file'));
  await chooseCsv(page, 'no,header');
  await captureScreen(page, 'spreadsheets/unreadable', getHeading(page, 'We can’t read that file'));
  await tapButton(page, 'Back');
  await chooseCsv(page, MIXED_CSV);
  await captureScreen(page, 'spreadsheets/matched', getButton(page, 'Import 3 rows'));
  await tapTab(page, 'Choose');
  await page.getByRole('radio', { name: /^Night Watch Owl/ }).click();
  await captureScreen(page, 'spreadsheets/ambiguous', getButton(page, 'Import 4 rows'));
  await tapTab(page, 'Unknown');
  await captureScreen(page, 'spreadsheets/unknown', getButton(page, 'Save these rows as a file'));
  await dropRequests(page, /import-batches/);
  await tapButton(page, 'Import 4 rows');
  await captureScreen(page, 'spreadsheets/interrupted', getButton(page, 'Retry'));
  await restoreRequests(page);
  await tapButton(page, 'Retry');
  await captureScreen(page, 'spreadsheets/finished', getHeading(page, 'Added 4 pins'));
});

test('guest', async ({ openApp }) => {
  const page = await openApp({ path: '/spreadsheets' });
  await captureScreen(page, 'spreadsheets/guest', getButton(page, 'Sign in'));
});
