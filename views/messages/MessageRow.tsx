// One message in a thread: its day, bubble and card, and its time or sending state.
import { XStack, YStack } from 'tamagui';
import { ERROR_MESSAGES } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  discardMessage,
  selectIsConnected,
  setSendError,
  type OutgoingMessage,
} from '../../store/messages/messagesSlice';
import type { ThreadRow } from '../../store/messages/threadRows';
import { formatClockTime, formatRelativeDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { MessageCardView } from './MessageCardView';

function SendStatus({ outgoing: { clientId, errorCode } }: { outgoing: OutgoingMessage }) {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  if (!errorCode) {
    return (
      <Text variant="small" secondary paddingHorizontal="$xs">
        {isConnected ? 'Sending…' : 'Sends when you’re connected'}
      </Text>
    );
  }
  return (
    <YStack alignItems="flex-end" paddingHorizontal="$xs">
      <Text role="alert" variant="small" color="$danger" textAlign="right">
        Not sent. {ERROR_MESSAGES[errorCode]}
      </Text>
      <XStack gap="$lg">
        <Button label="Delete" variant="link" onPress={() => dispatch(discardMessage(clientId))} />
        <Button
          label="Retry"
          variant="link"
          disabled={!isConnected}
          onPress={() => dispatch(setSendError({ clientId }))}
        />
      </XStack>
    </YStack>
  );
}

export function MessageRow({ row, isOwn, isLatest }: { row: ThreadRow; isOwn: boolean; isLatest: boolean }) {
  const { now } = useServices();
  const text = row.message?.isRemoved ? 'Message removed' : row.body;
  return (
    <YStack
      alignItems={isOwn ? 'flex-end' : 'flex-start'}
      gap="$xs"
      paddingBottom={row.isLastOfGroup ? '$md' : '$xs'}
    >
      {row.isFirstOfDay && (
        <Text role="heading" variant="caption" secondary alignSelf="center" paddingVertical="$sm">
          {formatRelativeDay(row.createdAt, now())}
        </Text>
      )}
      {text !== '' && (
        <YStack
          maxWidth="80%"
          paddingHorizontal="$md"
          paddingVertical="$sm"
          borderRadius="$card"
          {...{ [isOwn ? 'borderBottomRightRadius' : 'borderBottomLeftRadius']: '$small' }}
          borderWidth={1}
          borderColor={isOwn ? '$selected' : '$border'}
          backgroundColor={isOwn ? '$selected' : '$surface'}
        >
          <Text
            color={row.message?.isRemoved ? '$textSecondary' : isOwn ? '$onSelected' : '$text'}
            userSelect="text"
          >
            {text}
          </Text>
        </YStack>
      )}
      {row.card && <MessageCardView card={row.card} />}
      {row.outgoing && <SendStatus outgoing={row.outgoing} />}
      {!row.outgoing && row.isLastOfGroup && (
        <Text variant="small" secondary paddingHorizontal="$xs">
          {joinDetails(formatClockTime(row.createdAt), isOwn && isLatest && 'Sent')}
        </Text>
      )}
    </YStack>
  );
}
