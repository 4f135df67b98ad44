// The queue of suggested locations, and moderators' decisions and edits.
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { definePageStatement, orderByTime, type Page, type PageQuery } from '../../http/pagination.ts';
import { setLocationStatus, updateLocation } from '../locations/locations.ts';
import type { LocationInput, TradingLocation } from '../locations/schemas.ts';
import { tradingLocations } from '../locations/tables.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { recordAuditEntry } from './audit-log.ts';

const selectPendingPage = definePageStatement(
  orderByTime('asc', tradingLocations.createdAt, tradingLocations.id),
  (executor, keyset) =>
    executor
      .select({ location: tradingLocations, sortKey: keyset.sortKey })
      .from(tradingLocations)
      .where(and(eq(tradingLocations.status, 'pending'), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export async function listPendingLocations(
  executor: Executor,
  query: PageQuery,
): Promise<Page<TradingLocation>> {
  const { items, nextCursor } = await selectPendingPage(executor, query, {});
  return { items: items.map(({ location }) => location), nextCursor };
}

export function reviewLocation(
  { database, clock }: Dependencies,
  moderatorId: string,
  locationId: string,
  isApproved: boolean,
): Promise<void> {
  const now = clock.now();
  return database.transaction(async (transaction) => {
    const location = await setLocationStatus(
      transaction,
      locationId,
      'pending',
      isApproved ? 'approved' : 'rejected',
    );
    if (!location) throw new ApiError('already_decided', `Location ${locationId} is not pending`);
    const { name, suggestedBy } = location;
    const action = isApproved ? 'approve' : 'reject';
    await recordAuditEntry(transaction, {
      moderatorId,
      action,
      targetType: 'location',
      targetId: locationId,
      subjectId: suggestedBy,
      createdAt: now,
    });
    await sendNotification(
      transaction,
      {
        recipientIds: suggestedBy ? [suggestedBy] : [],
        category: 'moderation',
        summary: isApproved ? `${name} is now on the map. Thank you` : `${name} wasn’t added to the map`,
        path: `/map?locationId=${locationId}`,
      },
      now,
    );
  });
}

export function editLocation(
  { database, clock }: Dependencies,
  moderatorId: string,
  locationId: string,
  input: LocationInput,
): Promise<TradingLocation> {
  return database.transaction(async (transaction) => {
    await recordAuditEntry(transaction, {
      moderatorId,
      action: 'edit',
      targetType: 'location',
      targetId: locationId,
      createdAt: clock.now(),
    });
    return updateLocation(transaction, locationId, input);
  });
}
