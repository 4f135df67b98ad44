// A collector that pushes edits and pulls its whole collection, for tests.
import { randomUUID } from 'node:crypto';
import { createCollector } from '../../../testing/fixtures.ts';
import type { TestServer } from '../../../testing/test-server.ts';
import type { CollectionEdit, Condition } from '../../collection/schemas.ts';
import type { CollectionMutation, PullResult, PushResult } from '../schemas.ts';

export function changeQuantity(pinId: string, delta: number, condition: Condition = 'new'): CollectionEdit {
  return { type: 'changeQuantity', pinId, condition, delta };
}

export async function createSyncClient(server: TestServer) {
  const collector = await createCollector(server);
  const createMutation = (edit: CollectionEdit, ageMs = 0): CollectionMutation => ({
    id: randomUUID(),
    editedAt: server.clock.now().getTime() - ageMs,
    edit,
  });
  const pushMutations = async (mutations: CollectionMutation[]) =>
    (await collector.post<PushResult>('/sync/push', { mutations })).body;
  const pull = async (cursor: string | null = null) =>
    (await collector.post<PullResult>('/sync/pull', { cursor })).body;

  /** Pushes edits made `ageMs` ago, and returns each one's rejection code. */
  async function push(edits: CollectionEdit[], ageMs = 0) {
    const { results } = await pushMutations(edits.map((edit) => createMutation(edit, ageMs)));
    return results.map((result) => result.rejectionCode);
  }

  async function getEntry(pinId: string) {
    return (await pull()).changes.entries.find((entry) => entry.pinId === pinId);
  }

  return {
    ...collector,
    createMutation,
    pushMutations,
    push,
    pull,
    getEntry,
    getRow: async (pinId: string, condition: Condition = 'new') =>
      (await getEntry(pinId))?.rows.find((row) => row.condition === condition),
    getBoard: async (boardId: string) => (await pull()).changes.boards.find((board) => board.id === boardId),
    async createBoard(isPublic: boolean, pinIds: string[] = [], ageMs = 60_000): Promise<string> {
      const boardId = randomUUID();
      const fields = { name: 'Castles', isPublic, background: 'cork' } as const;
      const additions = pinIds.map((pinId) => changeQuantity(pinId, 1));
      await push(
        [...additions, { type: 'createBoard', boardId, fields }, { type: 'addBoardPins', boardId, pinIds }],
        ageMs,
      );
      return boardId;
    },
  };
}
