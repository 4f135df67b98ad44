// One conversation: its thread, and the composer above the keyboard.
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useGetConversationQuery } from '../../api/generated';
import { CollectorMenu } from '../../components/CollectorMenu';
import { FooterBar, useFooterInset } from '../../components/FooterBar';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { Composer } from '../../views/messages/Composer';
import { MessagesGuestState } from '../../views/messages/MessagesGuestState';
import { PeerTitle } from '../../views/messages/PeerTitle';
import { Thread, ThreadSkeleton } from '../../views/messages/Thread';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const hasAccount = useAppSelector(selectAccountId) !== null;
  const query = useGetConversationQuery(
    { conversationId: route.params.conversationId },
    { skip: !hasAccount },
  );
  const openProfile = useOpenProfile();
  const footerInset = useFooterInset();
  const loaded = query.currentData;
  return (
    <Screen>
      <StackHeader title={loaded && <PeerTitle conversation={loaded} />}>
        {loaded?.canSend && (
          <CollectorMenu
            collector={loaded.peer}
            actions={[
              { label: 'View profile', icon: 'person-outline', onPress: () => openProfile(loaded.peer.id) },
            ]}
          />
        )}
      </StackHeader>
      <QueryView
        query={query}
        subject="conversation"
        skeleton={hasAccount ? <ThreadSkeleton /> : <MessagesGuestState />}
      >
        {(conversation) => (
          <KeyboardAvoidingView
            key={conversation.id}
            behavior="padding"
            keyboardVerticalOffset={-footerInset}
            style={{ flex: 1 }}
          >
            <Thread conversation={conversation} />
            <FooterBar>
              <Composer conversation={conversation} />
            </FooterBar>
          </KeyboardAvoidingView>
        )}
      </QueryView>
    </Screen>
  );
}
