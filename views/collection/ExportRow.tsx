// Exports one list as a CSV file, once the device's pending edits have reached the server.
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { getErrorMessage } from '../../api/errors';
import { generatedApi, type ListKind } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { syncCollection } from '../../store/sync/connectCollection';
import { useShareCsv } from './useShareCsv';

export function ExportRow({
  kind,
  ...rowProps
}: { kind: ListKind } & Pick<ListRowProps, 'label' | 'caption' | 'icon'>) {
  const dispatch = useAppDispatch();
  const shareCsv = useShareCsv();
  const { showToast } = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportList() {
    if (!(await dispatch(syncCollection()))) return showToast({ message: OFFLINE_MESSAGE, isError: true });
    const { data, error } = await dispatch(
      generatedApi.endpoints.exportList.initiate({ kind }, { subscribe: false, forceRefetch: true }),
    );
    if (error || !data) return showToast({ message: getErrorMessage(error), isError: true });
    await shareCsv(data);
  }

  return (
    <ListRow
      {...rowProps}
      disabled={isExporting}
      trailing={isExporting ? <ActivityIndicator /> : <Icon name="share-outline" color="$link" />}
      onPress={() => {
        setIsExporting(true);
        void exportList().finally(() => setIsExporting(false));
      }}
    />
  );
}
