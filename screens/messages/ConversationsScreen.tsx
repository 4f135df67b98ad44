// My conversations, latest first.
import { YStack } from 'tamagui';
import { useConversationPagesInfiniteQuery } from '../../api/communityPages';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { PushPrompt } from '../../components/PushPrompt';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { ConversationRow } from '../../views/messages/ConversationRow';
import { MessagesGuestState } from '../../views/messages/MessagesGuestState';

export function ConversationsScreen({ navigation }: ScreenProps<'Conversations'>) {
  const hasAccount = useAppSelector(selectAccountId) !== null;
  const query = useConversationPagesInfiniteQuery(undefined, { skip: !hasAccount });
  return (
    <Screen>
      <StackHeader title="Messages" />
      {hasAccount ? (
        <PagedList
          query={query}
          header={
            <YStack paddingHorizontal="$lg" paddingBottom="$xs">
              <PushPrompt message="Know the moment a collector replies." />
            </YStack>
          }
          empty={
            <EmptyState
              icon="chatbubbles-outline"
              pin="popcorn"
              title="No messages yet"
              message="Start a conversation from a collector’s profile or from a listing."
            >
              <Button
                label="Find collectors"
                variant="secondary"
                onPress={() =>
                  navigation.popTo('Tabs', { screen: 'Community', params: { segment: 'collectors' } })
                }
              />
            </EmptyState>
          }
          renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        />
      ) : (
        <MessagesGuestState />
      )}
    </Screen>
  );
}
