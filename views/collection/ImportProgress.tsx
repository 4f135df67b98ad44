// An import while it is saved, and its outcome.
import { useNavigation } from '@react-navigation/native';
import type { ListKind } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollBody } from '../../components/ScrollBody';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences';
import { formatCount, formatNumber } from '../../utils/format';
import type { ImportRun } from './useImportRun';

interface ImportProgressProps {
  kind: ListKind;
  run: ImportRun;
  error: unknown;
  onResume: () => void;
}

function describeOutcome(kind: ListKind, { skippedCount, refusedCount }: ImportRun): string {
  const refusalReason =
    kind === 'boards'
      ? 'Import a board’s pins as Owned first'
      : 'They would pass a limit, such as 999 of one pin';
  const sentences = [
    skippedCount > 0 && `${formatNumber(skippedCount)} you already had, left unchanged.`,
    refusedCount > 0 && `${formatNumber(refusedCount)} couldn’t be added. ${refusalReason}.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'Every row that you imported is in your collection now.';
}

export function ImportProgress({ kind, run, error, onResume }: ImportProgressProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const addedLabel = formatCount(run.addedCount, kind === 'boards' ? 'board' : 'pin');

  function showCollection() {
    dispatch(updatePreferences({ collectionSegment: kind }));
    navigation.navigate('Tabs', { screen: 'Collection' }, { pop: true });
  }

  return (
    <ScrollBody isFullBleed>
      {run.status === 'finished' ? (
        <EmptyState
          icon="checkmark"
          pin="castle"
          material="green"
          title={`Added ${addedLabel}`}
          message={describeOutcome(kind, run)}
        >
          <Button label="See my collection" onPress={showCollection} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="download-outline"
          pin="castle"
          title={run.status === 'failed' ? 'Import paused' : 'Importing…'}
          message={`${addedLabel} added so far. Keep Lanyard open.`}
        >
          <ProgressBar label="Import progress" value={run.savedBatchCount} max={run.batches.length} />
          {run.status === 'failed' && <ErrorNotice error={error} onRetry={onResume} />}
        </EmptyState>
      )}
    </ScrollBody>
  );
}
