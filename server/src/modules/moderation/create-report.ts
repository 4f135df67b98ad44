// Takes a collector's report of something that they can see.
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/errors.ts';
import { fileReport } from './file-report.ts';
import type { ReportInput } from './schemas.ts';
import { TARGET_HANDLERS } from './target-handlers.ts';

export function createReport(
  { database, clock }: Dependencies,
  reporterId: string,
  input: ReportInput,
): Promise<void> {
  const handler = TARGET_HANDLERS[input.targetType];
  return database.transaction(async (transaction) => {
    const targets = await handler.loadTargets(transaction, [input.targetId]);
    const target = requireFound(
      targets.find(({ reporterIds }) => reporterIds?.includes(reporterId) ?? true),
      `The ${input.targetType} ${input.targetId}`,
    );
    await handler.onReport?.(transaction, target, clock.now());
    await fileReport(transaction, { ...input, reporterId, createdAt: clock.now() });
  });
}
