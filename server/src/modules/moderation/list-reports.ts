// The queue of open reports, oldest first, each with its target and the decisions that it allows.
import { and, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { selectIsoTime } from '../../db/json-columns.ts';
import { toIdArray } from '../../db/queries.ts';
import { definePageStatement, orderByTime, type Page, type PageQuery } from '../../http/pagination.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import type { Report } from './schemas.ts';
import { REPORT_TARGET_TYPES, type ReportDecision, reports } from './tables.ts';
import type { Target } from './target-handler.ts';
import { TARGET_HANDLERS } from './target-handlers.ts';

export function listDecisions(target: Target | undefined): ReportDecision[] {
  return [...(target?.decisions ?? []), ...(target?.ownerId ? (['suspend'] as const) : []), 'dismiss'];
}

const selectReportPage = definePageStatement(
  orderByTime('asc', reports.createdAt, reports.id),
  (executor, keyset) =>
    executor
      .select({
        id: reports.id,
        reporter: selectCollectorSummary(reports.reporterId),
        reason: reports.reason,
        targetType: reports.targetType,
        targetId: reports.targetId,
        createdAt: selectIsoTime(reports.createdAt),
        sortKey: keyset.sortKey,
      })
      .from(reports)
      .where(and(sql`${reports.status} = 'open'`, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

const selectOwners = defineStatement((executor, { ownerIds }: Placeholders<{ ownerIds: string[] }>) =>
  executor
    .select({ owner: selectCollectorSummary(sql`owner_id`) })
    .from(sql`unnest(${toIdArray(ownerIds)}) as owner_id`),
);

export async function listOpenReports(executor: Executor, query: PageQuery): Promise<Page<Report>> {
  const { items, nextCursor } = await selectReportPage(executor, query, {});

  const targets: Target[] = [];
  for (const type of REPORT_TARGET_TYPES) {
    const targetIds = items.filter((report) => report.targetType === type).map((report) => report.targetId);
    if (targetIds.length > 0) targets.push(...(await TARGET_HANDLERS[type].loadTargets(executor, targetIds)));
  }
  const owners = await selectOwners(executor, { ownerIds: targets.flatMap(({ ownerId }) => ownerId ?? []) });

  return {
    items: items.map((report) => {
      const target = targets.find(({ id }) => id === report.targetId);
      const owner = owners.find((row) => row.owner.id === target?.ownerId)?.owner ?? null;
      return Object.assign(report, {
        target: target ? Object.assign(target, { owner }) : null,
        decisions: listDecisions(target),
      });
    }),
    nextCursor,
  };
}
