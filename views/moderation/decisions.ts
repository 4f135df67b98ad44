// The moderator's words for each decision, and for what the audit log records.
import type { AuditEntry, ReportDecision } from '../../api/generated';
import type { ButtonProps } from '../../components/Button';

export const DECISIONS: Record<
  ReportDecision,
  { label: string; variant: ButtonProps['variant']; consequence: string }
> = {
  remove: {
    label: 'Remove',
    variant: 'primary',
    consequence:
      'It disappears for everyone, and its owner is told. A profile loses its name, photo and bio.',
  },
  refund: {
    label: 'Refund',
    variant: 'primary',
    consequence: 'The buyer gets the full amount back, and the seller is not paid.',
  },
  complete: {
    label: 'Complete',
    variant: 'primary',
    consequence: 'The pins move between the two collections, as if both sides had confirmed receipt.',
  },
  cancel: {
    label: 'Cancel trade',
    variant: 'danger',
    consequence: 'Each side keeps its own pins in its collection, and they are no longer held.',
  },
  suspend: {
    label: 'Suspend',
    variant: 'danger',
    consequence:
      'The content is removed or the order refunded. Its owner is hidden and can’t post, buy or sell until you lift the suspension in the log.',
  },
  dismiss: {
    label: 'Dismiss',
    variant: 'outline',
    consequence: 'Nothing changes, and whatever was on hold carries on. The reporter is told.',
  },
};

export const AUDIT_VERBS: Record<AuditEntry['action'], string> = {
  remove: 'removed',
  refund: 'refunded',
  complete: 'completed',
  cancel: 'cancelled',
  suspend: 'suspended the owner of',
  dismiss: 'dismissed a report on',
  reinstate: 'lifted the suspension of',
  approve: 'approved',
  reject: 'rejected',
  edit: 'edited',
};
