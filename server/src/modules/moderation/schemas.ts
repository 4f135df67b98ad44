// Request and response schemas of reports and the audit log.
import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import { allowNull, createTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { collectorSummarySchema } from '../users/collector-summary.ts';
import { auditActionEnum, auditTargetEnum, REPORT_DECISIONS, REPORT_TARGET_TYPES } from './tables.ts';

const targetTypeSchema = z.enum(REPORT_TARGET_TYPES).openapi('ReportTargetType');
const decisionSchema = z.enum(REPORT_DECISIONS).openapi('ReportDecision');

export const reportInputSchema = z
  .object({
    targetType: targetTypeSchema,
    targetId: idSchema,
    reason: createTextSchema(LIMITS.reportReasonLength).min(1),
  })
  .openapi('ReportInput');

export const decisionInputSchema = z.object({ decision: decisionSchema }).openapi('ReportDecisionInput');

const reportSchema = z
  .object({
    id: idSchema,
    reporter: allowNull(collectorSummarySchema),
    reason: z.string(),
    createdAt: timestampSchema,
    targetType: targetTypeSchema,
    target: z
      .object({
        title: z.string(),
        text: z.string(),
        imageUrl: z.string().nullable(),
        path: z.string().nullable().openapi({ description: 'An app link that a moderator can open' }),
        owner: allowNull(collectorSummarySchema),
      })
      .nullable()
      .openapi({ description: 'Null once the target no longer exists' }),
    decisions: z.array(decisionSchema),
  })
  .openapi('Report');

const auditEntrySchema = z
  .object({
    id: idSchema,
    moderator: collectorSummarySchema,
    action: z.enum(auditActionEnum.enumValues),
    targetType: z.enum(auditTargetEnum.enumValues),
    targetId: idSchema,
    subject: allowNull(collectorSummarySchema),
    isSubjectSuspended: z.boolean(),
    createdAt: timestampSchema,
  })
  .openapi('AuditEntry');

export const reportPageSchema = createPageSchema('ReportPage', reportSchema);
export const auditPageSchema = createPageSchema('AuditEntryPage', auditEntrySchema);

export const queueCountsSchema = z
  .object({ reportCount: z.int(), pinCount: z.int(), locationCount: z.int() })
  .openapi('ModerationCounts');

export const reviewInputSchema = z.object({ isApproved: z.boolean() }).openapi('LocationReview');

export type ReportInput = z.infer<typeof reportInputSchema>;
export type Report = z.infer<typeof reportSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
