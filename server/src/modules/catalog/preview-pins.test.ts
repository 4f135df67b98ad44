import { expect, test } from 'vitest';
import { getOnlyRow } from '../../db/queries.ts';
import { createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { PinSet } from './schemas.ts';
import { markPinsChanged } from './pin-revisions.ts';
import { pinImages, pinSets } from './tables.ts';

const server = await startTestServer();
const { database } = server;

/** A set of five pins, of which only the one with the highest id has an image. */
async function createSetWithOneImage(name: string) {
  const { id: setId } = getOnlyRow(await database.insert(pinSets).values({ name, pinCount: 5 }).returning());
  const setPins = await Promise.all(Array.from({ length: 5 }, () => createPin(server, { setId })));
  const pinId = getOnlyRow(
    setPins
      .map(({ id }) => id)
      .toSorted()
      .slice(-1),
  );
  const keys = {
    contentHash: name,
    imageKey: 'image',
    thumbnailKey: 'thumbnail',
    greyscaleThumbnailKey: 'greyscale',
  };
  await database
    .insert(pinImages)
    .values({ pinId, position: 0, ...keys, isOpaque: false, createdAt: server.clock.now() });
  await database.transaction((transaction) => markPinsChanged(transaction, [pinId]));
  return (await server.guest.get<PinSet>(`/sets/${setId}`)).body;
}

test('a preview starts with the pins that have an image, and is filled with the others', async () => {
  const { previewPins } = await createSetWithOneImage('Order');
  expect(previewPins.map((pin) => pin.thumbnailUrl)).toEqual(['/media/thumbnail', null, null]);
});

test('a preview carries only what draws a pin', async () => {
  const { previewPins } = await createSetWithOneImage('Fields');
  expect(Object.keys(previewPins[0] ?? {})).toEqual(['id', 'name', 'thumbnailUrl', 'isImageOpaque']);
});
