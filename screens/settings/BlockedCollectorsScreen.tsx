// The collectors whom I have blocked, each with Unblock.
import { View } from 'tamagui';
import { invalidateTags } from '../../api/cache';
import { useBlockedPagesInfiniteQuery } from '../../api/communityPages';
import { useUnblockCollectorMutation, type Collector } from '../../api/generated';
import { Button } from '../../components/Button';
import { CollectorLine } from '../../components/CollectorLine';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useRequestToast } from '../../hooks/useRequestToast';
import { useAppDispatch } from '../../store/hooks';

function BlockedRow({ collector }: { collector: Collector }) {
  const dispatch = useAppDispatch();
  const reportRequest = useRequestToast();
  const [unblockCollector, { isLoading }] = useUnblockCollectorMutation();

  async function requestUnblock() {
    const request = unblockCollector({ collectorId: collector.id });
    await reportRequest(request, { message: `Unblocked ${collector.displayName}` });
    dispatch(invalidateTags(['market', 'comments', 'messages']));
  }

  return (
    <View paddingVertical="$sm">
      <CollectorLine
        collector={collector}
        caption={`@${collector.handle}`}
        trailing={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${collector.displayName}`}
            variant="outline"
            compact
            isLoading={isLoading}
            onPress={() => void requestUnblock()}
          />
        }
      />
    </View>
  );
}

export function BlockedCollectorsScreen() {
  return (
    <Screen>
      <StackHeader title="Blocked collectors" />
      <PagedList
        query={useBlockedPagesInfiniteQuery()}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            pin="castle"
            material="green"
            title="Nobody is blocked"
            message="You can block a collector from their profile or from a conversation."
          />
        }
        renderItem={(collector) => <BlockedRow collector={collector} />}
      />
    </Screen>
  );
}
