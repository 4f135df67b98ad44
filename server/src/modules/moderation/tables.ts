// Reports, and the log of everything that moderators do.
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { users } from '../users/tables.ts';

export const REPORT_TARGET_TYPES = [
  'listing',
  'comment',
  'profile',
  'location',
  'message',
  'order',
  'trade',
] as const;
export const REPORT_DECISIONS = ['remove', 'suspend', 'refund', 'complete', 'cancel', 'dismiss'] as const;

export const reportTargetEnum = pgEnum('report_target', REPORT_TARGET_TYPES);
export const reportStatusEnum = pgEnum('report_status', ['open', 'actioned', 'dismissed']);
export const auditActionEnum = pgEnum('audit_action', [
  ...REPORT_DECISIONS,
  'reinstate',
  'approve',
  'reject',
  'edit',
]);
export const auditTargetEnum = pgEnum('audit_target', [...REPORT_TARGET_TYPES, 'pin']);

export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    /** Null for a report that the server filed, such as for a chargeback. */
    reporterId: uuid().references(() => users.id),
    targetType: reportTargetEnum().notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    status: reportStatusEnum().notNull().default('open'),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index('reports_status').on(table.status, table.createdAt, table.id),
    uniqueIndex('reports_open_target')
      .on(table.targetId, table.targetType, table.reporterId)
      .where(sql`${table.status} = 'open'`),
  ],
);

/** An entry holds ids and no collector's text, so it can outlive their account. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: idColumn(),
    moderatorId: uuid()
      .notNull()
      .references(() => users.id),
    action: auditActionEnum().notNull(),
    targetType: auditTargetEnum().notNull(),
    targetId: uuid().notNull(),
    /** The collector whose content or account it concerned. */
    subjectId: uuid().references(() => users.id),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index('audit_entries_newest').on(table.createdAt, table.id)],
);
