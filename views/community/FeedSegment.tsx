// What the collectors I follow have added and listed. Without any, it suggests some to follow.
import { YStack } from 'tamagui';
import { useFeedPagesInfiniteQuery } from '../../api/communityPages';
import { useListCollectorsQuery } from '../../api/generated';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { GuestState } from '../../components/GuestState';
import { PagedList } from '../../components/PagedList';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { FeedCard } from './FeedCard';
import { FollowRow } from './FollowRow';

const SUGGESTION_COUNT = 8;

function Suggestions() {
  const collectors = useListCollectorsQuery({ limit: SUGGESTION_COUNT }).currentData?.items ?? [];
  if (collectors.length === 0) return null;
  return (
    <YStack paddingHorizontal="$lg">
      <SectionHeader title="Collectors to follow" />
      {collectors.map((collector) => (
        <FollowRow key={collector.id} collector={collector} />
      ))}
    </YStack>
  );
}

export function FeedSegment() {
  const hasAccount = useAppSelector(selectAccountId) !== null;
  const query = useFeedPagesInfiniteQuery(undefined, { skip: !hasAccount });
  if (!hasAccount) {
    return (
      <ScrollBody isFullBleed>
        <GuestState
          pin="carousel"
          title="Collect in good company"
          message="Sign in to follow collectors and see their latest finds."
        />
        <Suggestions />
      </ScrollBody>
    );
  }
  return (
    <PagedList
      query={query}
      skeleton={<CardsSkeleton />}
      getItemType={(item) => item.type}
      empty={
        <>
          <EmptyState
            icon="people-outline"
            pin="carousel"
            title="See what others find"
            message="New pins and listings from collectors you follow show up here."
          />
          <Suggestions />
        </>
      }
      renderItem={(item) => <FeedCard item={item} />}
    />
  );
}
