// The state of a ReportSheet. A guest signs in before it opens.
import { useState } from 'react';
import type { ReportInput } from '../api/generated';
import { useRequireAccount } from './useRequireAccount';

export type ReportTarget = Omit<ReportInput, 'reason'>;

export function useReportSheet() {
  const requireAccount = useRequireAccount();
  const [target, setTarget] = useState<ReportTarget | null>(null);
  return {
    open: (nextTarget: ReportTarget) => requireAccount(() => setTarget(nextTarget)),
    sheetProps: { target, onClose: () => setTarget(null) },
  };
}
