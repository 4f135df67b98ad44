// A quiet line that shows while the server cannot be reached, or while edits are slow to reach it.
import { useEffect, useState } from 'react';
import { XStack } from 'tamagui';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/theme';
import { useToastOffset } from '../../hooks/useToast';
import { selectPendingEditCount } from '../../store/collection/selectors';
import { selectIsOnline } from '../../store/connectivity';
import { useAppSelector } from '../../store/hooks';
import { selectHasSyncFailed } from '../../store/sync/syncSlice';
import { formatCount } from '../../utils/format';

/** On a working connection an edit has synced by then, and nothing is shown. */
const SLOW_SYNC_MS = 2_500;

function StatusLine({ icon, message }: { icon: IconName; message: string }) {
  return (
    <XStack
      aria-live="polite"
      alignItems="center"
      justifyContent="center"
      gap="$xs"
      paddingHorizontal="$lg"
      paddingVertical="$xs"
      backgroundColor="$surfaceMuted"
      onLayout={useToastOffset()}
    >
      <Icon name={icon} size="small" color="$textSecondary" />
      <Text variant="small" secondary flexShrink={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {message}
      </Text>
    </XStack>
  );
}

function SlowSyncLine({ message }: { message: string }) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <StatusLine icon="cloud-upload-outline" message={message} />;
}

export function SyncIndicator() {
  const pendingCount = useAppSelector(selectPendingEditCount);
  const isOffline = useAppSelector((state) => !selectIsOnline(state) || selectHasSyncFailed(state));
  const changes = formatCount(pendingCount, 'change');
  if (!isOffline) return pendingCount > 0 && <SlowSyncLine message={`Syncing ${changes}…`} />;
  const detail = pendingCount > 0 ? `${changes} waiting to sync` : 'showing your saved collection';
  return <StatusLine icon="cloud-offline-outline" message={`Offline · ${detail}`} />;
}
