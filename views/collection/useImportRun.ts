// Saves an import batch by batch. After a failure it resumes with the batch that failed.
import { useState } from 'react';
import { useImportBatchMutation, type ImportBatch, type ImportResult } from '../../api/generated';
import { useAppDispatch } from '../../store/hooks';
import { syncCollection } from '../../store/sync/connectCollection';

export interface ImportRun extends ImportResult {
  batches: ImportBatch[];
  savedBatchCount: number;
  status: 'running' | 'failed' | 'finished';
}

export function useImportRun() {
  const dispatch = useAppDispatch();
  const [importBatch, { error }] = useImportBatchMutation();
  const [run, setRun] = useState<ImportRun | null>(null);

  async function continueRun(startingRun: ImportRun) {
    let current: ImportRun = { ...startingRun, status: 'running' };
    setRun(current);
    // Pins that were added offline must be on the server first, to count as already owned.
    await dispatch(syncCollection());
    for (const batch of current.batches.slice(current.savedBatchCount)) {
      const { data } = await importBatch({ importBatch: batch });
      if (!data) return setRun({ ...current, status: 'failed' });
      current = {
        ...current,
        savedBatchCount: current.savedBatchCount + 1,
        addedCount: current.addedCount + data.addedCount,
        skippedCount: current.skippedCount + data.skippedCount,
        refusedCount: current.refusedCount + data.refusedCount,
      };
      setRun(current);
    }
    await dispatch(syncCollection());
    setRun({ ...current, status: 'finished' });
  }

  return {
    run,
    error,
    startRun: (batches: ImportBatch[]) =>
      void continueRun({
        batches,
        savedBatchCount: 0,
        addedCount: 0,
        skippedCount: 0,
        refusedCount: 0,
        status: 'running',
      }),
    resumeRun: () => void (run && continueRun(run)),
  };
}
