// A control that opens the Report sheet for one target: a flag, or a text link.
import { useReportSheet, type ReportTarget } from '../hooks/useReportSheet';
import { REPORT_TARGETS } from '../utils/reportLabels';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { ReportSheet } from './ReportSheet';

interface ReportButtonProps extends ReportTarget {
  variant?: 'outline' | 'plain' | 'link';
  onReported?: () => void;
}

export function ReportButton({ variant = 'outline', onReported, ...target }: ReportButtonProps) {
  const { open, sheetProps } = useReportSheet();
  const controlProps = { label: REPORT_TARGETS[target.targetType].title, onPress: () => open(target) };
  return (
    <>
      {variant === 'link' ? (
        <Button variant="link" {...controlProps} />
      ) : (
        <IconButton icon="flag-outline" variant={variant} {...controlProps} />
      )}
      <ReportSheet {...sheetProps} onReported={onReported} />
    </>
  );
}
