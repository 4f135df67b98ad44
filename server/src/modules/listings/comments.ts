// Lists, posts and deletes the comments on a listing.
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { selectIsoTime } from '../../db/json-columns.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/errors.ts';
import { definePageStatement, orderByTime, type Page, type PageQuery } from '../../http/pagination.ts';
import { sendNotification, withdrawNotifications } from '../notifications/send-notification.ts';
import { isNotBlocked } from '../social/visibility.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { requireVisibleListing } from './load-listings.ts';
import type { Comment } from './schemas.ts';
import { comments } from './tables.ts';

const COMMENT_SELECTION = {
  id: comments.id,
  author: selectCollectorSummary(comments.userId),
  body: comments.body,
  createdAt: selectIsoTime(comments.createdAt),
};

const selectCommentPage = definePageStatement(
  orderByTime('desc', comments.createdAt, comments.id),
  (executor, keyset, { viewerId, listingId }: Placeholders<{ viewerId?: string; listingId: string }>) =>
    executor
      .select({ ...COMMENT_SELECTION, sortKey: keyset.sortKey })
      .from(comments)
      .where(
        and(
          eq(comments.listingId, listingId),
          isNull(comments.deletedAt),
          isNotBlocked(comments.userId, viewerId),
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

const insertComment = defineStatement((executor, comment: Placeholders<typeof comments.$inferInsert>) =>
  executor.insert(comments).values(comment).returning(COMMENT_SELECTION),
);

/** Newest first. */
export async function listComments(
  executor: Executor,
  viewerId: string | undefined,
  listingId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  await requireVisibleListing(executor, viewerId, listingId);
  return selectCommentPage(executor, query, { viewerId, listingId });
}

export function createComment(
  { database, clock }: Dependencies,
  userId: string,
  listingId: string,
  body: string,
): Promise<Comment> {
  return database.transaction(async (transaction) => {
    const listing = await requireVisibleListing(transaction, userId, listingId);
    const now = clock.now();
    const comment = getOnlyRow(await insertComment(transaction, { listingId, userId, body, createdAt: now }));
    await sendNotification(
      transaction,
      {
        recipientIds: [listing.seller.id],
        category: 'comment',
        actorId: userId,
        summary: `commented on ${listing.pin.name}`,
        preview: body,
        path: `/listings/${listingId}`,
        imageUrl: listing.thumbnailUrl,
        groupKey: `comment:${comment.id}`,
      },
      now,
    );
    return comment;
  });
}

export async function deleteComment(
  { database, clock }: Dependencies,
  userId: string,
  commentId: string,
): Promise<void> {
  const isOwnComment = sql`${eq(comments.id, commentId)} and ${eq(comments.userId, userId)}`;
  const [erasedId] = await eraseComments(database, isOwnComment, clock.now());
  requireFound(erasedId, `Comment ${commentId} of this user`);
}

/** Erases the text of the comments that match `filter`, also from their notifications, and returns their ids. */
export async function eraseComments(executor: Executor, filter: SQL, now: Date): Promise<string[]> {
  const rows = await executor
    .update(comments)
    .set({ body: '', deletedAt: now })
    .where(filter)
    .returning({ id: comments.id });
  for (const { id } of rows) await withdrawNotifications(executor, `comment:${id}`);
  return rows.map(({ id }) => id);
}
