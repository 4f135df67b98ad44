// Shows its children once there is a collection to show, and the guest, loading and offline states until then.
import type { ReactNode } from 'react';
import { View } from 'tamagui';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GuestState } from '../../components/GuestState';
import { ScrollBody } from '../../components/ScrollBody';
import { GridSkeleton } from '../../components/Skeleton';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { selectIsCollectionLoaded, selectPendingEditCount } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { selectHasSyncFailed } from '../../store/sync/syncSlice';
import { useCollectionRefresh } from './useCollectionRefresh';

export function useIsCollectionReady(): boolean {
  return useAppSelector((state) => selectIsCollectionLoaded(state) || selectPendingEditCount(state) > 0);
}

export function CollectionGate({ children }: { children: ReactNode }) {
  const isReady = useIsCollectionReady();
  const isGuest = useAppSelector(selectAccountId) === null;
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);
  const refreshCollection = useCollectionRefresh();
  const columnCount = usePinColumnCount();
  if (isReady) return children;

  if (!isGuest && !hasSyncFailed) {
    return (
      <View paddingTop="$lg">
        <GridSkeleton columnCount={columnCount} rowCount={4} />
      </View>
    );
  }
  return (
    <ScrollBody isFullBleed>
      {isGuest ? (
        <GuestState
          title="Keep your pins in your pocket"
          message="Sign in to track what you own, build boards and keep a wishlist."
        />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          pin="owl"
          material="navy"
          title="Your collection isn’t here yet"
          message="Connect once to bring it to this phone. After that it works with no signal."
        >
          <Button label="Try again" variant="secondary" onPress={() => void refreshCollection()} />
        </EmptyState>
      )}
    </ScrollBody>
  );
}
