// Reports something to the moderators: a reason, and optional details. Open it with useReportSheet.
import { useState } from 'react';
import { useCreateReportMutation } from '../api/generated';
import { LIMITS } from '../api/generatedLimits';
import type { ReportTarget } from '../hooks/useReportSheet';
import { useToast } from '../hooks/useToast';
import { REPORT_TARGETS } from '../utils/reportLabels';
import { Button } from './Button';
import { ChoiceChips } from './ChoiceChips';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import { TextField } from './TextField';

interface ReportSheetProps {
  target: ReportTarget | null;
  onClose: () => void;
  onReported?: () => void;
}

const OTHER_REASON = 'Something else';
/** Room in the stored text for the chosen reason in front of the details. */
const MAX_DETAILS_LENGTH = LIMITS.reportReasonLength - 50;

function ReportForm({ target, onClose, onReported }: ReportSheetProps & { target: ReportTarget }) {
  const { showToast } = useToast();
  const [createReport, { error, isLoading }] = useCreateReportMutation();
  const [reason, setReason] = useState<string | null>(null);
  const [details, setDetails] = useState('');
  const { title, reasons } = REPORT_TARGETS[target.targetType];
  const needsDetails = reason === OTHER_REASON;

  async function sendReport() {
    const result = await createReport({
      reportInput: { ...target, reason: [reason, details.trim()].filter(Boolean).join(': ') },
    });
    if (result.error) return;
    onClose();
    onReported?.();
    showToast({ message: 'Thank you. A moderator will look into it.' });
  }

  return (
    <SheetContent
      title={title}
      subtitle="Only moderators see what you write here."
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label="Send report"
            disabled={reason === null || (needsDetails && details.trim() === '')}
            isLoading={isLoading}
            onPress={() => void sendReport()}
          />
        </>
      }
    >
      <ChoiceChips
        label="What’s wrong?"
        choices={[...reasons, OTHER_REASON].map((label) => ({ value: label, label }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        label={needsDetails ? 'Details' : 'Details (optional)'}
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
    </SheetContent>
  );
}

export function ReportSheet({ target, ...formProps }: ReportSheetProps) {
  return (
    <Sheet isOpen={target !== null} onClose={formProps.onClose}>
      {target && <ReportForm target={target} {...formProps} />}
    </Sheet>
  );
}
