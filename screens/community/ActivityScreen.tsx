// The collector's notifications. What they have seen counts as read once they leave the screen.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'tamagui';
import { useActivityPagesInfiniteQuery } from '../../api/activityPages';
import { useMarkActivityReadMutation } from '../../api/generated';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { PushPrompt } from '../../components/PushPrompt';
import type { ScreenProps } from '../../navigation/types';
import { ActivityRow } from '../../views/community/ActivityRow';

const GUEST_STATE = {
  pin: 'owl',
  material: 'green',
  title: 'Never miss a grail',
  message: 'Sign in to hear when a pin you want is listed.',
} as const;

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>) {
  const query = useActivityPagesInfiniteQuery(undefined, {
    ...useSkipForGuest(),
    refetchOnMountOrArgChange: true,
  });
  const [markActivityRead] = useMarkActivityReadMutation();
  const hasUnread = query.data?.pages[0]?.items.some(({ isRead }) => !isRead) ?? false;
  useFocusEffect(
    useCallback(() => (hasUnread ? () => void markActivityRead() : undefined), [hasUnread, markActivityRead]),
  );

  return (
    <AccountScreen
      title="Activity"
      guestState={GUEST_STATE}
      headerButtons={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <View paddingHorizontal="$lg" paddingBottom="$xs">
            <PushPrompt message="Know the moment a pin you want is listed." />
          </View>
        }
        empty={
          <EmptyState
            icon="notifications-outline"
            pin="owl"
            material="green"
            title="All quiet"
            message="Wishlist matches, messages, followers and orders show up here."
          >
            <Button
              label="Find pins to wish for"
              variant="secondary"
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          </EmptyState>
        }
        renderItem={(activity) => <ActivityRow activity={activity} />}
      />
    </AccountScreen>
  );
}
