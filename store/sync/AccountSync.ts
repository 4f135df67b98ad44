// Exchanges one account's collection with the server: pushes the queue, pulls changes, and saves the snapshot.
import { REQUEST_TIMEOUT_MS } from '../../api/baseApi';
import { getErrorCode } from '../../api/errors';
import { generatedApi, type ErrorCode } from '../../api/generated';
import type { Services } from '../../services/types';
import {
  clockMeasured,
  collectionClosed,
  collectionOpened,
  mutationDiscarded,
  pullReceived,
  pushReceived,
} from '../collection/collectionReducer';
import { readCollection, writeSnapshot } from '../collection/collectionStorage';
import { toServerMutation } from '../collection/editTime';
import { selectBoard, selectCachedPin } from '../collection/selectors';
import type { CollectionState, QueuedMutation, StoredCollection } from '../collection/types';
import type { AppStore } from '../rootReducer';
import { editRejected, syncFinished, type RejectionCode } from './syncSlice';
import { takeBatch } from './takeBatch';

const { pushMutations, pullChanges } = generatedApi.endpoints;

/** Lanyard's server, not a proxy, refused the request's content, so repeating it cannot succeed. */
const INVALID_REQUEST_CODES: (ErrorCode | undefined)[] = ['validation_failed', 'payload_too_large'];

export class AccountSync {
  private savedCollection: StoredCollection;
  private isClosed = false;
  private latestRun: Promise<unknown> = Promise.resolve();
  private waitingRun: Promise<boolean> | null = null;

  /** Restores the account's cache and queue into `store`. */
  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
    private readonly accountId: string,
  ) {
    this.savedCollection = readCollection(services.storage, accountId);
    store.dispatch(collectionOpened({ accountId, stored: this.savedCollection }));
  }

  /** Empties the store. A response that arrives afterwards is ignored. */
  close(): void {
    this.isClosed = true;
    this.store.dispatch(collectionClosed());
  }

  /** Resolves to whether the sync succeeded. Runs never overlap; calls made during a run share the next one. */
  sync(): Promise<boolean> {
    this.waitingRun ??= this.latestRun.then(async () => {
      this.waitingRun = null;
      const isSynced = await this.pushAndPull();
      if (!this.isClosed) this.store.dispatch(syncFinished({ hasFailed: !isSynced }));
      return isSynced;
    });
    // The caller receives an exception; it must not also fail every later run.
    this.latestRun = this.waitingRun.catch(() => undefined);
    return this.waitingRun;
  }

  private get collection(): CollectionState {
    return this.store.getState().collection;
  }

  private async pushAndPull(): Promise<boolean> {
    if (this.isClosed) return false;
    // The first pull measures the server's clock, which the queued edit times need.
    if (this.collection.position.clockOffsetMs === null && !(await this.pullAllPages())) return false;
    // A pull while a push is unanswered could return a quantity that already includes a queued delta.
    while (this.collection.queue.length > 0) {
      if (!(await this.pushBatch(takeBatch(this.collection.queue)))) return false;
    }
    return this.pullAllPages();
  }

  private async pushBatch(batch: QueuedMutation[]): Promise<boolean> {
    const mutations = batch.map((queued) => toServerMutation(queued, this.collection.position));
    const requestedAt = this.services.now();
    const { data, error } = await this.store.dispatch(
      pushMutations.initiate({ pushRequest: { mutations } }, { track: false }),
    );
    if (this.isClosed) return false;
    if (error)
      return INVALID_REQUEST_CODES.includes(getErrorCode(error)) && this.discardInvalidMutations(batch);

    for (const queued of batch) {
      const code = data.results.find((result) => result.mutationId === queued.mutation.id)?.rejectionCode;
      if (code) this.reportRejection(queued, code);
    }
    this.recordServerTime(data.serverTime, requestedAt);
    this.store.dispatch(pushReceived(data));
    this.saveSnapshot();
    return true;
  }

  /** Sends a refused batch one mutation at a time, and rolls back the ones that the server cannot parse. */
  private async discardInvalidMutations(batch: QueuedMutation[]): Promise<boolean> {
    for (const queued of batch) {
      if (batch.length > 1) {
        if (!(await this.pushBatch([queued]))) return false;
        continue;
      }
      this.reportRejection(queued, 'invalid_edit');
      this.store.dispatch(mutationDiscarded(queued.mutation.id));
      this.saveSnapshot();
    }
    return true;
  }

  private async pullAllPages(): Promise<boolean> {
    for (;;) {
      const { cursor } = this.collection.position;
      const requestedAt = this.services.now();
      const { data } = await this.store.dispatch(
        pullChanges.initiate({ pullRequest: { cursor } }, { track: false }),
      );
      if (this.isClosed) return false;
      if (data) {
        this.recordServerTime(data.serverTime, requestedAt);
        this.store.dispatch(pullReceived(data));
      }
      if (!data?.hasMore) {
        this.saveSnapshot();
        return data !== undefined;
      }
    }
  }

  private reportRejection({ mutation: { edit } }: QueuedMutation, code: RejectionCode): void {
    const state = this.store.getState();
    const subject = 'pinId' in edit ? selectCachedPin(state, edit.pinId) : selectBoard(state, edit.boardId);
    this.store.dispatch(editRejected({ code, subjectName: subject?.name ?? null }));
  }

  private recordServerTime(serverTime: number, requestedAt: number): void {
    // A suspended app can handle a response hours after it arrived.
    const deviceTime = Math.min(this.services.now(), requestedAt + REQUEST_TIMEOUT_MS);
    this.store.dispatch(clockMeasured({ serverTime, deviceTime }));
  }

  private saveSnapshot(): void {
    writeSnapshot(this.services.storage, this.accountId, this.savedCollection, this.collection);
    this.savedCollection = this.collection;
  }
}
