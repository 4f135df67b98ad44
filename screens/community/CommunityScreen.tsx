// The Community tab: the feed, trade matches, collectors and public boards, with the way to activity and messages.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'tamagui';
import { invalidateTags } from '../../api/cache';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TabHeader } from '../../components/TabHeader';
import { TradeMatchesSegment } from '../../components/trades/TradeMatchesSegment';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useUnreadActivityCount, useUnreadMessageCount } from '../../hooks/useUnreadCounts';
import type { TabParamList } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { CollectorsSegment } from '../../views/community/CollectorsSegment';
import { FeedSegment } from '../../views/community/FeedSegment';
import { PublicBoardsSegment } from '../../views/community/PublicBoardsSegment';

const SEGMENTS = [
  { value: 'following', label: 'Following', Content: FeedSegment },
  { value: 'matches', label: 'Trade matches', shortLabel: 'Matches', Content: TradeMatchesSegment },
  { value: 'collectors', label: 'Collectors', Content: CollectorsSegment },
  { value: 'boards', label: 'Boards', Content: PublicBoardsSegment },
] as const;

export function CommunityScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParamList, 'Community'>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { value, Content } =
    SEGMENTS.find((segment) => segment.value === route.params?.segment) ?? SEGMENTS[0];
  // The full labels would put the last segment entirely off screen, with no sign that the row scrolls.
  const isStacked = useIsStackedLayout();
  const segments = SEGMENTS.map((segment) =>
    isStacked && 'shortLabel' in segment ? { ...segment, label: segment.shortLabel } : segment,
  );
  useFocusEffect(useCallback(() => void dispatch(invalidateTags(['activity'])), [dispatch]));
  return (
    <Screen>
      <TabHeader title="Community">
        <IconButton
          icon="notifications-outline"
          label="Activity"
          count={useUnreadActivityCount()}
          onPress={() => navigation.navigate('Activity')}
        />
        <IconButton
          icon="chatbubbles-outline"
          label="Messages"
          count={useUnreadMessageCount()}
          onPress={() => navigation.navigate('Conversations')}
        />
      </TabHeader>
      <View paddingBottom="$xs">
        <Segments
          segments={segments}
          value={value}
          onChange={(segment) => tabNavigation.setParams({ segment })}
        />
      </View>
      <Content />
    </Screen>
  );
}
