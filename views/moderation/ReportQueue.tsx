// The open reports. Each decision is confirmed with its consequence.
import { useState } from 'react';
import { useDecideReportMutation, type ReportDecision } from '../../api/generated';
import { useReportPagesInfiniteQuery } from '../../api/moderationPages';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PagedList } from '../../components/PagedList';
import { useRequestToast } from '../../hooks/useRequestToast';
import { DECISIONS } from './decisions';
import { EmptyQueueState } from './EmptyQueueState';
import { ReportCard } from './ReportCard';

export function ReportQueue() {
  const [decideReport] = useDecideReportMutation();
  const reportRequest = useRequestToast();
  const [choice, setChoice] = useState<{ reportId: string; decision: ReportDecision } | null>(null);
  const { label, consequence } = DECISIONS[choice?.decision ?? 'dismiss'];
  return (
    <>
      <PagedList
        query={useReportPagesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
        empty={<EmptyQueueState message="No reports are waiting." />}
        renderItem={(report) => (
          <ReportCard report={report} onDecide={(decision) => setChoice({ reportId: report.id, decision })} />
        )}
      />
      <ConfirmSheet
        isOpen={choice !== null}
        onClose={() => setChoice(null)}
        title={`${label}?`}
        message={consequence}
        confirmLabel={label}
        isDestructive={choice?.decision !== 'dismiss'}
        onConfirm={() =>
          choice &&
          void reportRequest(
            decideReport({ reportId: choice.reportId, reportDecisionInput: { decision: choice.decision } }),
            { message: 'Report closed' },
          )
        }
      />
    </>
  );
}
