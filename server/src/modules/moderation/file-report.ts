// Puts a report in the moderators' queue. A reporter has one open report per target.
import type { Executor } from '../../db/database.ts';
import { reports } from './tables.ts';

export async function fileReport(transaction: Executor, report: typeof reports.$inferInsert): Promise<void> {
  await transaction.insert(reports).values(report).onConflictDoNothing();
}
