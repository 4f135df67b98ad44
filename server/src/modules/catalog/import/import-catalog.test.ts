import path from 'node:path';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { getOnlyRow } from '../../../db/queries.ts';
import { createImage } from '../../../testing/fixtures.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { getPin } from '../load-pins.ts';
import { pins } from '../tables.ts';
import { importCsv } from '../testing/import-csv.ts';

const server = await startTestServer();
const imageDirectory = server.dependencies.config.MEDIA_DIRECTORY;
await createImage(80, 60).jpeg().toFile(path.join(imageDirectory, 'photo.jpg'));
await createImage(80, 80, '#cc335580').png().toFile(path.join(imageDirectory, 'cutout.png'));

async function findPin(externalId: string) {
  const { id, revision } = getOnlyRow(
    await server.database.select().from(pins).where(eq(pins.externalId, externalId)),
  );
  return { revision, ...(await getPin(server.database, id)) };
}

test('a row becomes a pin with every field', async () => {
  await importCsv(server, [
    'external_id,name,set,set_pin_count,series,characters,release_date,edition,value_median,value_low,value_high,value_sample_count',
    'full,Fox,Woods,6,Nature,Fern|Bram,Jan 2026,"LE 1,500",12.50,10,20,4',
  ]);
  expect(await findPin('full')).toMatchObject({
    name: 'Fox',
    set: { name: 'Woods', pinCount: 6 },
    series: { name: 'Nature' },
    characters: [{ name: 'Fern' }, { name: 'Bram' }],
    releaseDate: '2026-01',
    editionType: 'limited',
    editionSize: 1_500,
    marketValue: { medianCents: 1_250, lowCents: 1_000, highCents: 2_000, currency: 'USD', sampleCount: 4 },
  });
});

test('importing a file twice changes nothing', async () => {
  const lines = [
    'external_id,name,set,characters,images,value_median',
    'twice,Owl,Birds,Hoot,photo.jpg,5',
    ',Wren,Birds,,,',
  ];
  await importCsv(server, lines);
  const pin = await findPin('twice');
  expect(await importCsv(server, lines)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 2,
  });
  expect(await findPin('twice')).toEqual(pin);
});

test('a column that the file lacks keeps its stored value', async () => {
  await importCsv(server, ['external_id,name,origin', 'partial,Old name,Gift shop']);
  await importCsv(server, ['external_id,name', 'partial,New name']);
  expect(await findPin('partial')).toMatchObject({ name: 'New name', origin: 'Gift shop' });
});

test('a set that grows raises the revision of its other pins', async () => {
  await importCsv(server, ['external_id,name,set', 'first,First,Growing']);
  const { revision } = await findPin('first');
  await importCsv(server, ['external_id,name,set', 'second,Second,Growing']);
  expect((await findPin('first')).revision).toBeGreaterThan(revision);
});

test('unusable rows are reported by number and the rest are imported', async () => {
  const report = await importCsv(server, [
    'id,name,date',
    'a,,2020',
    'b,Bear,01/02/2024',
    'c,Cat,2020',
    'c,Cat,2021',
    ',Total,',
  ]);
  expect(report.createdCount).toBe(1);
  expect(report.skippedRows.map(({ rowNumber, message }) => `${rowNumber} ${message}`)).toEqual([
    '2 name is empty',
    expect.stringContaining('3 release_date "01/02/2024" is ambiguous'),
    '5 has the same external_id as row 4',
    expect.stringContaining('6 name "Total"'),
  ]);
});

test('a dry run counts without saving', async () => {
  const report = await importCsv(server, ['external_id,name', 'dry,Dry'], { isDryRun: true });
  expect(report.createdCount).toBe(1);
  expect(await server.database.$count(pins, eq(pins.externalId, 'dry'))).toBe(0);
});

test.each([
  ['photo.jpg', true],
  ['cutout.png', false],
])('%s gets a served thumbnail and isImageOpaque %s', async (fileName, isImageOpaque) => {
  await importCsv(server, ['external_id,name,images', `${fileName},Pictured,${fileName}`]);
  const pin = await findPin(fileName);
  expect(pin.isImageOpaque).toBe(isImageOpaque);
  expect((await server.guest.get(String(pin.greyscaleThumbnailUrl))).headers.get('Content-Type')).toBe(
    'image/webp',
  );
});

test('a missing image is reported and the pin keeps the images it had', async () => {
  await importCsv(server, ['external_id,name,images', 'kept,Kept,photo.jpg']);
  const report = await importCsv(server, ['external_id,name,images', 'kept,Kept,missing.jpg']);
  expect(report.imageProblems[0]?.message).toContain('missing.jpg');
  expect((await findPin('kept')).imageUrls).toHaveLength(1);
});

test('an image path cannot leave the image directory', async () => {
  const report = await importCsv(server, ['name,images', 'Outside,../photo.jpg']);
  expect(report.imageProblems[0]?.message).toContain('outside the image directory');
});
