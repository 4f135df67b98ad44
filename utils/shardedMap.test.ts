import { getValue, listChangedIds, ShardedMapDraft, type ShardedMap } from './shardedMap';

function write(map: ShardedMap<number>, values: Record<string, number | null>): ShardedMap<number> {
  const draft = new ShardedMapDraft(map);
  for (const [id, value] of Object.entries(values)) {
    if (value === null) draft.delete(id);
    else draft.set(id, value);
  }
  return draft.finish();
}

const original = write({}, { a01: 1, b01: 2, c02: 3 });

test('a write leaves the earlier version unchanged', () => {
  const next = write(original, { a01: 10 });
  expect([getValue(original, 'a01'), getValue(next, 'a01')]).toEqual([1, 10]);
});

test('a write shares the shards that it does not touch', () => {
  expect(write(original, { a01: 10 })['02']).toBe(original['02']);
});

test('lists added, replaced and deleted ids', () => {
  expect(listChangedIds(original, write(original, { a01: 10, c02: null, d03: 4 })).sort()).toEqual([
    'a01',
    'c02',
    'd03',
  ]);
});
