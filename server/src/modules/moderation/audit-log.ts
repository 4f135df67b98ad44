// Writes and reads the log of moderators' actions.
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { selectIsoTime } from '../../db/json-columns.ts';
import { definePageStatement, orderByTime, type Page, type PageQuery } from '../../http/pagination.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { users } from '../users/tables.ts';
import type { AuditEntry } from './schemas.ts';
import { auditEntries } from './tables.ts';

export const recordAuditEntry = defineStatement(
  (executor, entry: Placeholders<typeof auditEntries.$inferInsert>) =>
    executor.insert(auditEntries).values(entry),
);

const selectAuditPage = definePageStatement(
  orderByTime('desc', auditEntries.createdAt, auditEntries.id),
  (executor, keyset) =>
    executor
      .select({
        id: auditEntries.id,
        moderator: selectCollectorSummary(auditEntries.moderatorId),
        action: auditEntries.action,
        targetType: auditEntries.targetType,
        targetId: auditEntries.targetId,
        subject: selectCollectorSummary(auditEntries.subjectId),
        isSubjectSuspended: sql<boolean>`${users.suspendedAt} is not null`,
        createdAt: selectIsoTime(auditEntries.createdAt),
        sortKey: keyset.sortKey,
      })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, auditEntries.subjectId))
      .where(keyset.where)
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export function listAuditEntries(executor: Executor, query: PageQuery): Promise<Page<AuditEntry>> {
  return selectAuditPage(executor, query, {});
}
