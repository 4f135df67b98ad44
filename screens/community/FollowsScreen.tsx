// A collector's followers, and the collectors whom they follow.
import { View } from 'tamagui';
import { useFollowPagesInfiniteQuery } from '../../api/communityPages';
import { useGetCollectorQuery } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { FollowRow } from '../../views/community/FollowRow';

export function FollowsScreen({ route, navigation }: ScreenProps<'Follows'>) {
  const { collectorId, relation } = route.params;
  const profile = useGetCollectorQuery({ collectorId }).currentData;
  const query = useFollowPagesInfiniteQuery({ collectorId, relation });
  return (
    <Screen>
      <StackHeader title={profile?.displayName} />
      <View paddingBottom="$xs">
        <Segments
          segments={[
            { value: 'followers', label: 'Followers', count: profile?.followerCount },
            { value: 'following', label: 'Following', count: profile?.followingCount },
          ]}
          value={relation}
          onChange={(value) => navigation.setParams({ relation: value })}
        />
      </View>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="people-outline"
            pin="carousel"
            title={relation === 'followers' ? 'No followers yet' : 'Not following anyone yet'}
            message="Collectors find each other in Community, on public boards and in the Market."
          />
        }
        renderItem={(collector) => <FollowRow collector={collector} />}
      />
    </Screen>
  );
}
