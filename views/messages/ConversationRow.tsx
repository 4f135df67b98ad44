// A conversation in the list: who it is with, its latest message or my draft, and its unread count.
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';
import type { Conversation } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/messages/messagesSlice';
import { formatTimeAgo } from '../../utils/dates';
import { summarizeMessage } from '../../utils/messageLabels';

export function ConversationRow({
  conversation: { id, peer, lastMessage, unreadCount },
}: {
  conversation: Conversation;
}) {
  const navigation = useNavigation();
  const { now } = useServices();
  const draft = useAppSelector((state) => selectDraft(state, id));
  const isLargeText = useIsLargeText();
  if (!lastMessage) return null;

  const isUnread = unreadCount > 0;
  const latestText = `${lastMessage.senderId === peer.id ? '' : 'You: '}${summarizeMessage(lastMessage)}`;
  const preview = draft.body && !isUnread ? `Draft: ${draft.body}` : latestText;
  const time = formatTimeAgo(lastMessage.createdAt, now());
  const timeText = (
    <Text variant="small" secondary>
      {time}
    </Text>
  );
  return (
    <Touchable
      label={[peer.displayName, isUnread && `${unreadCount} unread`, preview, time]
        .filter(Boolean)
        .join(', ')}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      paddingVertical="$md"
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    >
      <Avatar collector={peer} />
      <YStack flex={1} gap="$xxs">
        <XStack alignItems="baseline" gap="$sm">
          <Text weight={isUnread ? 'bold' : 'semibold'} flex={1} numberOfLines={1}>
            {peer.displayName}
          </Text>
          {!isLargeText && timeText}
        </XStack>
        <XStack alignItems="center" gap="$sm">
          <Text
            variant="label"
            weight={isUnread ? 'medium' : 'regular'}
            secondary={!isUnread}
            flex={1}
            numberOfLines={isLargeText ? 2 : 1}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </XStack>
        {isLargeText && timeText}
      </YStack>
    </Touchable>
  );
}
