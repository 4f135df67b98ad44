// The queue of open reports, oldest first, each with its target and the decisions that it allows.
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { users } from '../users/tables.ts';
import type { Report } from './schemas.ts';
import { REPORT_TARGET_TYPES, type ReportDecision, reports } from './tables.ts';
import type { Target } from './target-handler.ts';
import { TARGET_HANDLERS } from './target-handlers.ts';

export function listDecisions(target: Target | undefined): ReportDecision[] {
  return [...(target?.decisions ?? []), ...(target?.ownerId ? (['suspend'] as const) : []), 'dismiss'];
}

export async function listOpenReports(executor: Executor, query: PageQuery): Promise<Page<Report>> {
  const keyset = createKeyset(query, 'asc', [
    [reports.createdAt, 'timestamptz'],
    [reports.id, 'uuid'],
  ]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({
        report: reports,
        reporter: selectCollectorSummary(reports.reporterId),
        sortKey: keyset.sortKey,
      })
      .from(reports)
      .where(and(eq(reports.status, 'open'), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );

  const targets: Target[] = [];
  for (const type of REPORT_TARGET_TYPES) {
    const targetIds = items
      .filter(({ report }) => report.targetType === type)
      .map(({ report }) => report.targetId);
    if (targetIds.length > 0) targets.push(...(await TARGET_HANDLERS[type].loadTargets(executor, targetIds)));
  }
  const owners = await executor
    .select({ owner: selectCollectorSummary(users.id) })
    .from(users)
    .where(
      isAnyId(
        users.id,
        targets.flatMap(({ ownerId }) => ownerId ?? []),
      ),
    );

  return {
    items: items.map(({ report, reporter }) => {
      const target = targets.find(({ id }) => id === report.targetId);
      const owner = owners.find((row) => row.owner.id === target?.ownerId)?.owner ?? null;
      return {
        ...report,
        reporter,
        createdAt: report.createdAt.toISOString(),
        target: target ? { ...target, owner } : null,
        decisions: listDecisions(target),
      };
    }),
    nextCursor,
  };
}
