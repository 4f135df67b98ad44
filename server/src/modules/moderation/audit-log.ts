// Writes and reads the log of moderators' actions.
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { users } from '../users/tables.ts';
import type { AuditEntry } from './schemas.ts';
import { auditEntries } from './tables.ts';

export async function recordAuditEntry(
  transaction: Executor,
  entry: typeof auditEntries.$inferInsert,
): Promise<void> {
  await transaction.insert(auditEntries).values(entry);
}

export async function listAuditEntries(executor: Executor, query: PageQuery): Promise<Page<AuditEntry>> {
  const keyset = createKeyset(query, 'desc', [
    [auditEntries.createdAt, 'timestamptz'],
    [auditEntries.id, 'uuid'],
  ]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({
        entry: auditEntries,
        moderator: selectCollectorSummary(auditEntries.moderatorId),
        subject: selectCollectorSummary(auditEntries.subjectId),
        isSubjectSuspended: sql<boolean>`${users.suspendedAt} is not null`,
        sortKey: keyset.sortKey,
      })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, auditEntries.subjectId))
      .where(keyset.where)
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  return {
    items: items.map(({ entry, ...people }) => ({
      ...entry,
      ...people,
      createdAt: entry.createdAt.toISOString(),
    })),
    nextCursor,
  };
}
