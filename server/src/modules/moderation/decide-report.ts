// Applies a moderator's decision to a report's target, and closes every open report of that target.
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { recordAuditEntry } from './audit-log.ts';
import { listDecisions } from './list-reports.ts';
import { suspendCollector } from './suspension.ts';
import { type ReportDecision, reports, type ReportTargetType } from './tables.ts';
import type { Target } from './target-handler.ts';
import { TARGET_HANDLERS } from './target-handlers.ts';

async function applyDecision(
  transaction: Transaction,
  targetType: ReportTargetType,
  target: Target,
  decision: ReportDecision,
  now: Date,
): Promise<void> {
  // Suspending also applies the target's first decision: it removes the content, or refunds the order.
  const targetDecision = decision === 'suspend' ? target.decisions[0] : decision;
  if (targetDecision) await TARGET_HANDLERS[targetType].effects[targetDecision]?.(transaction, target, now);
  if (!target.ownerId) return;
  if (decision === 'suspend') await suspendCollector(transaction, target.ownerId, now);
  if (decision === 'remove') {
    const content = targetType === 'profile' ? 'profile’s name, photo and bio' : targetType;
    const summary = `A moderator removed your ${content} under the community rules`;
    await sendNotification(
      transaction,
      { recipientIds: [target.ownerId], category: 'moderation', summary, path: '/rules' },
      now,
    );
  }
}

const selectReport = defineStatement((executor, { reportId }: Placeholders<{ reportId: string }>) =>
  executor.select().from(reports).where(eq(reports.id, reportId)),
);

type StatusChange = Pick<typeof reports.$inferSelect, 'targetType' | 'targetId' | 'status'>;

const closeReports = defineStatement(
  (executor, { targetType, targetId, status }: Placeholders<StatusChange>) =>
    executor
      .update(reports)
      .set({ status })
      .where(
        and(
          eq(reports.targetType, targetType),
          eq(reports.targetId, targetId),
          sql`${reports.status} = 'open'`,
        ),
      )
      .returning(),
);

const createDecidedError = (reportId: string) =>
  new ApiError('already_decided', `Report ${reportId} is closed`);

export function decideReport(
  { database, clock }: Dependencies,
  moderatorId: string,
  reportId: string,
  decision: ReportDecision,
): Promise<void> {
  const now = clock.now();
  return database.transaction(async (transaction) => {
    const [report] = await selectReport(transaction, { reportId });
    const { targetType, targetId, status } = requireFound(report, `Report ${reportId}`);
    if (status !== 'open') throw createDecidedError(reportId);

    const [target] = await TARGET_HANDLERS[targetType].loadTargets(transaction, [targetId]);
    if (!listDecisions(target).includes(decision)) {
      throw new ApiError('invalid_transition', `decision ${decision} does not apply to this ${targetType}`);
    }
    if (target) await applyDecision(transaction, targetType, target, decision, now);

    // Reports are locked after their target, as in `createReport` and `deleteAccount`.
    // Of two moderators who decide at once, the second finds the report closed and rolls back.
    const closedReports = await closeReports(transaction, {
      targetType,
      targetId,
      status: decision === 'dismiss' ? 'dismissed' : 'actioned',
    });
    if (!closedReports.some(({ id }) => id === reportId)) throw createDecidedError(reportId);
    await recordAuditEntry(transaction, {
      moderatorId,
      action: decision,
      targetType,
      targetId,
      subjectId: target?.ownerId,
      createdAt: now,
    });

    const outcome = decision === 'dismiss' ? 'found no reason to act' : 'took action. Thank you';
    const recipientIds = closedReports.flatMap(({ reporterId }) => reporterId ?? []);
    const summary = `We looked into the ${targetType} you reported and ${outcome}`;
    await sendNotification(
      transaction,
      { recipientIds, category: 'moderation', summary, path: '/rules' },
      now,
    );
  });
}
