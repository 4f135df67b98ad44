// One chosen file, from its preview to the saved result.
import { useCallback, useEffect, useState } from 'react';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import type { ListKind } from '../../api/generated';
import { useUploadSpreadsheetMutation } from '../../api/uploads';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RowsSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { ImportProgress } from '../../views/collection/ImportProgress';
import { ImportReview } from '../../views/collection/ImportReview';
import { useImportRun } from '../../views/collection/useImportRun';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>) {
  const { uri, name } = route.params;
  const [uploadSpreadsheet, { data: preview, error: previewError }] = useUploadSpreadsheetMutation();
  const { run, error, startRun, resumeRun } = useImportRun();
  const [chosenKind, setChosenKind] = useState<ListKind>();
  const kind = chosenKind ?? preview?.suggestedKind ?? 'owned';

  const uploadFile = useCallback(() => void uploadSpreadsheet({ uri }), [uri, uploadSpreadsheet]);
  useEffect(uploadFile, [uploadFile]);

  function renderContent() {
    if (run) return <ImportProgress kind={kind} run={run} error={error} onResume={resumeRun} />;
    if (preview)
      return <ImportReview preview={preview} kind={kind} onChangeKind={setChosenKind} onImport={startRun} />;
    if (getErrorCode(previewError) === 'file_unreadable') {
      return (
        <ScrollBody isFullBleed>
          <EmptyState
            icon="document-text-outline"
            pin="ghost"
            material="plum"
            title="We can’t read that file"
            message={getErrorMessage(previewError)}
          >
            <Button label="Choose another file" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollBody>
      );
    }
    return previewError ? <ErrorState error={previewError} onRetry={uploadFile} /> : <RowsSkeleton />;
  }

  return (
    <Screen>
      <StackHeader title={name} />
      {renderContent()}
    </Screen>
  );
}
