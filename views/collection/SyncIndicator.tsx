// A quiet line that shows while edits wait to reach the server, or while the server cannot be reached.
import { XStack } from 'tamagui';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { selectPendingEditCount } from '../../store/collection/selectors';
import { selectIsOnline } from '../../store/connectivity';
import { useAppSelector } from '../../store/hooks';
import { selectHasSyncFailed } from '../../store/sync/syncSlice';
import { formatCount } from '../../utils/format';

export function SyncIndicator() {
  const pendingCount = useAppSelector(selectPendingEditCount);
  const isOffline = useAppSelector((state) => !selectIsOnline(state) || selectHasSyncFailed(state));
  if (!isOffline) return null;
  return (
    <XStack
      aria-live="polite"
      alignItems="center"
      justifyContent="center"
      gap="$xs"
      paddingHorizontal="$lg"
      paddingVertical="$xs"
      backgroundColor="$surfaceMuted"
    >
      <Icon name="cloud-offline-outline" size="small" color="$textSecondary" />
      <Text variant="small" secondary flexShrink={1}>
        {pendingCount > 0
          ? `Offline · ${formatCount(pendingCount, 'change')} waiting to sync`
          : 'Offline · showing your saved collection'}
      </Text>
    </XStack>
  );
}
