import { randomUUID } from 'node:crypto';
import { fillField, getButton, getHeading, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { getCenter, holdAndMove } from '../support/collection';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('boards', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/collection' });
  await tapTab(page, 'Boards');
  await captureScreen(page, 'boards/list', getButton(page, /^Castles/));
  await tapButton(page, /^Snack run/);
  await captureScreen(page, 'boards/board', getButton(page, 'Rainbow Pop'));

  const pin = getButton(page, 'Rainbow Pop');
  const { x, y } = await getCenter(pin);
  const release = await holdAndMove(page, pin, { x: x + 40, y: y + 40 });
  await captureScreen(page, 'boards/dragging', pin);
  await release();

  await tapButton(page, 'Add pins');
  await page.getByRole('checkbox', { name: /^Boo Crew/ }).click();
  await captureScreen(page, 'boards/add-pins', getButton(page, 'Add 1 pin'));
  await tapButton(page, 'Back');
  await tapButton(page, 'Board options');
  await captureScreen(page, 'boards/menu', getButton(page, 'Delete board'));
  await tapButton(page, 'Delete board');
  await captureScreen(page, 'boards/delete', getHeading(page, 'Delete Snack run?'));
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Share board');
  await captureScreen(page, 'boards/share', getButton(page, 'Share picture'));
});

test('long names, photographs and pins without images', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/collection' });
  await tapTab(page, 'Boards');
  await tapButton(page, /^From the archive/);
  await captureScreen(page, 'boards/long-name-and-photographs', getButton(page, 'Town Square Clock'));
  await tapButton(page, 'Board options');
  await tapButton(page, 'Remove pins');
  await page.getByRole('checkbox', { name: /^Town Square Clock/ }).click();
  await captureScreen(page, 'boards/remove-pins', getButton(page, 'Remove 1 pin'));
});

test('new board', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/collection' });
  await tapTab(page, 'Boards');
  await tapButton(page, 'New board');
  await tapButton(page, 'Create board');
  await captureScreen(page, 'boards/form-invalid', page.getByRole('alert'));
  await fillField(page, 'Board name', 'Spring trip');
  await page.getByRole('radio', { name: 'Forest' }).click();
  await captureScreen(page, 'boards/form', getHeading(page, 'New board'));
  await tapButton(page, 'Create board');
  await captureScreen(page, 'boards/empty', getHeading(page, 'A blank canvas'));
});

test('not found', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: `/collection/boards/${randomUUID()}` });
  await captureScreen(page, 'boards/not-found', getHeading(page, 'We can’t find that board'));
});
