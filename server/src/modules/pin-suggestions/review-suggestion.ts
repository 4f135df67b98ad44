// A moderator's review of a suggestion: its likely duplicates, and approving or rejecting it.
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { defineQueuedJob } from '../../jobs/define-job.ts';
import { type CatalogImage, storeCatalogImage } from '../catalog/catalog-images.ts';
import { loadPinDrafts } from '../catalog/load-pin-drafts.ts';
import { attachPins, getPin } from '../catalog/load-pins.ts';
import { lockCatalog } from '../catalog/pin-revisions.ts';
import { type PinDraft, savePins } from '../catalog/save-pins.ts';
import { pins } from '../catalog/tables.ts';
import { limitImageWork } from '../media/decode-image.ts';
import { getUploadKeys, parseUploadId } from '../media/media-urls.ts';
import { recordAuditEntry } from '../moderation/audit-log.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { indexCatalogImages } from '../scans/index-catalog-images.ts';
import { matchPhoto } from '../scans/match-photo.ts';
import type { PinDetails } from './pin-details.ts';
import type { PinSuggestion } from './schemas.ts';
import { getSuggestion } from './suggestions.ts';
import { pinSuggestions } from './tables.ts';

export const indexApprovedImagesJob = defineQueuedJob({
  name: 'index_approved_images',
  payload: z.object({}),
  run: async (dependencies) => void (await indexCatalogImages(dependencies, { threadCount: 1 })),
});

async function readPhoto({ mediaStore }: Dependencies, { photoUrl }: PinSuggestion): Promise<Uint8Array> {
  return requireFound(
    await mediaStore.get(getUploadKeys(parseUploadId(photoUrl) ?? '').imageKey),
    `Photo ${photoUrl}`,
  );
}

export async function findLikelyDuplicates(dependencies: Dependencies, suggestionId: string) {
  const photo = await readPhoto(dependencies, await getSuggestion(dependencies.database, suggestionId));
  const { matches } = await matchPhoto(dependencies.matcher, photo);
  return { items: await attachPins(dependencies.database, matches), nextCursor: null };
}

interface Verdict {
  moderatorId: string;
  status: 'approved' | 'rejected';
  pinId: string | undefined;
  /** What the collector is told. */
  summary: string;
}

async function closeSuggestion(
  transaction: Transaction,
  suggestion: PinSuggestion,
  verdict: Verdict,
  now: Date,
): Promise<void> {
  const { moderatorId, status, pinId, summary } = verdict;
  const closed = await transaction
    .update(pinSuggestions)
    .set({ status, pinId })
    .where(and(eq(pinSuggestions.id, suggestion.id), eq(pinSuggestions.status, 'pending')))
    .returning();
  if (closed.length === 0)
    throw new ApiError('already_decided', `Pin suggestion ${suggestion.id} is not pending`);
  const subjectId = suggestion.collector.id;
  const action = status === 'approved' ? 'approve' : 'reject';
  await recordAuditEntry(transaction, {
    moderatorId,
    action,
    targetType: 'pin',
    targetId: pinId ?? suggestion.id,
    subjectId,
    createdAt: now,
  });
  await sendNotification(
    transaction,
    {
      recipientIds: [subjectId],
      category: 'moderation',
      summary,
      path: '/suggestions',
      imageUrl: suggestion.photoUrl,
    },
    now,
  );
}

async function createDraft(
  transaction: Transaction,
  suggestion: PinSuggestion,
  details: PinDetails | null,
  image: CatalogImage,
): Promise<PinDraft> {
  if (suggestion.details && details) {
    const characterNames = [...new Set(details.characterNames)];
    return {
      ...details,
      characterNames,
      id: randomUUID(),
      importKey: null,
      externalId: null,
      description: null,
      importedValue: null,
      images: [image],
    };
  }
  const draft = getOnlyRow(await loadPinDrafts(transaction, eq(pins.id, suggestion.pin?.id ?? '')));
  return {
    ...draft,
    images: [...draft.images.filter(({ contentHash }) => contentHash !== image.contentHash), image],
  };
}

/** `editedDetails` replaces what the collector wrote. The pin is searchable on commit, and scannable once its job has run. */
export async function approveSuggestion(
  dependencies: Dependencies,
  moderatorId: string,
  suggestionId: string,
  editedDetails?: PinDetails,
): Promise<void> {
  const { database, clock } = dependencies;
  const suggestion = await getSuggestion(database, suggestionId);
  const photo = await readPhoto(dependencies, suggestion);
  const image = await limitImageWork(() => storeCatalogImage(dependencies, photo));
  await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    const draft = await createDraft(transaction, suggestion, editedDetails ?? suggestion.details, image);
    await savePins(transaction, [draft], clock.now());
    const summary = suggestion.details
      ? `${draft.name} is now in the catalog. Add it to your collection`
      : `Your photo of ${draft.name} is now in the catalog`;
    await closeSuggestion(
      transaction,
      suggestion,
      { moderatorId, status: 'approved', pinId: draft.id, summary },
      clock.now(),
    );
    await indexApprovedImagesJob.enqueue(transaction, {});
  });
}

export async function rejectSuggestion(
  { database, clock }: Dependencies,
  moderatorId: string,
  suggestionId: string,
  duplicatePinId?: string,
): Promise<void> {
  const suggestion = await getSuggestion(database, suggestionId);
  const duplicate = duplicatePinId ? await getPin(database, duplicatePinId) : undefined;
  const summary = duplicate
    ? `The pin you suggested is already in the catalog as ${duplicate.name}`
    : 'Your suggestion wasn’t added to the catalog';
  await database.transaction((transaction) =>
    closeSuggestion(
      transaction,
      suggestion,
      { moderatorId, status: 'rejected', pinId: duplicate?.id, summary },
      clock.now(),
    ),
  );
}
