import fc from 'fast-check';
import { SortedIndex, toDescendingKey } from './sortedIndex';

test('any sequence of small and large updates equals a full sort', () => {
  const change = fc.tuple(fc.nat(99).map(String), fc.option(fc.constantFrom('a', 'ab', 'b', 'c')));
  fc.assert(
    fc.property(fc.array(fc.array(change, { maxLength: 100, size: 'max' })), (updates) => {
      const index = new SortedIndex();
      const keyById = new Map<string, string | null>();
      for (const changes of updates) {
        changes.forEach(([id, key]) => keyById.set(id, key));
        index.update(changes.map(([id, sortKey]) => ({ id, sortKey })));
      }
      const expectedKeys = [...keyById.values()].filter((key) => key !== null).sort();
      expect(index.ids.map((id) => keyById.get(id))).toEqual(expectedKeys);
    }),
    { seed: 1 },
  );
});

test('a descending key puts the larger number first', () => {
  expect(toDescendingKey(1_000) < toDescendingKey(999)).toBe(true);
});
