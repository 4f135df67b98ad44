// Gives a sample collector their collection, through the same edits that a device sends.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { MINUTE_MS } from '../src/clock.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { pins, pinSets } from '../src/modules/catalog/tables.ts';
import type { CollectionEdit, Condition } from '../src/modules/collection/schemas.ts';
import { collectionRevisions } from '../src/modules/collection/tables.ts';
import { pushMutations } from '../src/modules/sync/push-mutations.ts';
import type { SampleCollection } from './sample-collections.ts';

interface CatalogRow {
  id: string;
  name: string;
  setName: string | null;
}

const CONDITION_CYCLE: Condition[] = ['new', 'new', 'like_new', 'new', 'used'];
const EDIT_INTERVAL_MS = 170 * MINUTE_MS;

function listEdits(sample: SampleCollection, catalog: CatalogRow[]): CollectionEdit[][] {
  function findPin(name: string): CatalogRow {
    const pin = catalog.find((row) => row.name === name);
    if (!pin) throw new Error(`The sample catalog has no pin named "${name}"`);
    return pin;
  }
  const setPins = Object.entries(sample.setCounts).flatMap(([setName, count]) =>
    catalog.filter((pin) => pin.setName === setName).slice(0, count),
  );
  const ownedPins = [...new Set([...sample.pins.map(findPin), ...setPins])];

  const additions = ownedPins.map(({ id: pinId, name }, index): CollectionEdit[] => {
    const row = { pinId, condition: CONDITION_CYCLE[index % CONDITION_CYCLE.length] ?? 'new' };
    const edits: CollectionEdit[] = [{ type: 'changeQuantity', ...row, delta: sample.quantities[name] ?? 1 }];
    if (sample.forTrade.includes(name)) edits.push({ type: 'setTradeQuantity', ...row, tradeQuantity: 1 });
    if (sample.notes?.[name]) edits.push({ type: 'setNote', ...row, note: sample.notes[name] });
    return edits;
  });
  const wishes = (['grail', 'high', 'normal'] as const).flatMap((priority) =>
    sample.wishes[priority].map((name): CollectionEdit => ({
      type: 'setWish',
      pinId: findPin(name).id,
      priority,
    })),
  );
  const boards = sample.boards.map(({ pins: names = [], sets = [], ...fields }): CollectionEdit[] => {
    const boardId = randomUUID();
    const members = [...names.map(findPin), ...ownedPins.filter((pin) => sets.includes(pin.setName ?? ''))];
    return [
      { type: 'createBoard', boardId, fields },
      { type: 'addBoardPins', boardId, pinIds: members.map((pin) => pin.id) },
    ];
  });
  return [...additions.reverse(), wishes, ...boards];
}

/** Does nothing for a collector whose collection has ever been edited. */
export async function loadSampleCollection(
  dependencies: Dependencies,
  userId: string,
  sample: SampleCollection,
): Promise<void> {
  const { database, clock } = dependencies;
  if ((await database.$count(collectionRevisions, eq(collectionRevisions.userId, userId))) > 0) return;

  const catalog = await database
    .select({ id: pins.id, name: pins.name, setName: pinSets.name })
    .from(pins)
    .leftJoin(pinSets, eq(pinSets.id, pins.setId))
    .orderBy(pins.externalId);
  const editGroups = listEdits(sample, catalog);
  const mutations = editGroups.flatMap((edits, index) => {
    const editedAt = clock.now().getTime() - (editGroups.length - index) * EDIT_INTERVAL_MS;
    return edits.map((edit) => ({ id: randomUUID(), editedAt, edit }));
  });
  await pushMutations(dependencies, userId, mutations);
}
