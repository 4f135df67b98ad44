import { expect, test } from 'vitest';
import type { Page } from '../../http/pagination.ts';
import { createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Pin } from './schemas.ts';

const server = await startTestServer();

const RANKED_PINS = [
  { name: 'By number', externalId: 'star' },
  { name: 'Star' },
  { name: 'Newer star', releaseDate: '2021' },
  { name: 'Older star', releaseDate: '2020' },
  { name: 'Starlight', releaseDate: '2022' },
  { name: 'In a set', groupNames: 'Stars', releaseDate: '2023' },
];
for (const values of RANKED_PINS) await createPin(server, values);

test.each([1, 2, 4, 30])('pages of %i list each match once, in order of relevance', async (limit) => {
  const names: string[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: Page<Pin> = (
      await server.guest.get<Page<Pin>>(`/pins?query=star&limit=${limit}&cursor=${cursor}`)
    ).body;
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(RANKED_PINS.map(({ name }) => name));
});
