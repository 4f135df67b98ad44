import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Page } from '../../http/pagination.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Pin, PinGroup, PinSet } from './schemas.ts';
import { importCsv } from './testing/import-csv.ts';

const server = await startTestServer();
await importCsv(server, [
  'external_id,name,set,series,characters,release_date,edition,value_median',
  '101,Eléonore Waltz,Ballroom,Grand Gala,Eléonore,2026-01-01,LE 500,30',
  '102,World’s Fair Balloon,Fairground,Grand Gala,Bram,2025-12-31,LE 2000,50',
  "103,World's Best Fox & Hound,Fairground,Grand Gala,Bram|Fern,2025,OE,",
  '104,Ballroom,,,,,,10',
]);

async function listExternalIds(parameters: Record<string, string>) {
  const { body } = await server.guest.get<Page<Pin>>(`/pins?${new URLSearchParams(parameters).toString()}`);
  return body.items.map((pin) => pin.externalId);
}

describe('search', () => {
  test.each([
    ['a name without its accents', 'eleonore', ['101']],
    ['a curly apostrophe', 'World’s', ['102', '103']],
    ['a straight apostrophe', "World's", ['102', '103']],
    ['words in another order', 'balloon fair', ['102']],
    ['the beginning of a word', 'walt', ['101']],
    ['a missing letter', 'baloon', ['102']],
    ['swapped letters', 'fxo', ['103']],
    ['"and" for an ampersand', 'fox and hound', ['103']],
    ['a character', 'fern', ['103']],
    ['a series', 'gala', ['101', '102', '103']],
    ['a catalog number', '#102', ['102']],
    ['nothing for query syntax', "\\ ' :* & | %", []],
  ])('finds %s', async (_, query, expectedIds) => {
    expect(await listExternalIds({ query })).toEqual(expectedIds);
  });

  test('ranks a match in the name above a match in the set', async () => {
    expect(await listExternalIds({ query: 'ballroom' })).toEqual(['104', '101']);
  });
});

test.each([
  [{ year: '2026' }, ['101']],
  [{ year: '2025' }, ['102', '103']],
  [{ editionType: 'limited', maxEditionSize: '1000' }, ['101']],
  [{ sort: 'newest' }, ['101', '102', '103', '104']],
  [{ sort: 'oldest' }, ['103', '102', '101', '104']],
  [{ sort: 'name' }, ['104', '101', '103', '102']],
  [{ sort: 'value' }, ['102', '101', '104', '103']],
])('lists pins for %o', async (parameters, expectedIds) => {
  expect(await listExternalIds(parameters)).toEqual(expectedIds);
});

test('a cursor continues a search', async () => {
  const { body } = await server.guest.get<Page<Pin>>('/pins?query=gala&limit=2');
  expect(await listExternalIds({ query: 'gala', cursor: String(body.nextCursor) })).toEqual(['103']);
});

test.each(['cursor=nonsense', 'limit=101', 'query=%00', 'setId=1'])('%s is refused', async (queryString) => {
  expect((await server.guest.get(`/pins?${queryString}`)).error?.code).toBe('validation_failed');
});

test('an unknown pin is not found', async () => {
  expect((await server.guest.get(`/pins/${randomUUID()}`)).error?.code).toBe('not_found');
});

test('a set has its series, year and preview pins', async () => {
  const { body } = await server.guest.get<Page<PinSet>>('/sets?query=fairgrund');
  expect(body.items).toMatchObject([
    { pinCount: 2, year: 2025, series: { name: 'Grand Gala' }, previewPins: [{}, {}] },
  ]);
});

test('the character with the most pins comes first, and filters pins', async () => {
  const [character] = (await server.guest.get<Page<PinGroup>>('/characters')).body.items;
  expect(await listExternalIds({ characterId: String(character?.id) })).toEqual(['102', '103']);
});

test('release years are listed newest first', async () => {
  expect((await server.guest.get<Page<number>>('/catalog/years')).body.items).toEqual([2026, 2025]);
});
