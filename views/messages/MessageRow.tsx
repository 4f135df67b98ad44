// One message in a thread: its day, bubble and card, and its time or sending state.
import { useState } from 'react';
import { XStack, YStack } from 'tamagui';
import { ERROR_MESSAGES } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { ReportButton } from '../../components/ReportButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';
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

const PEER_BUBBLE_STYLE = {
  maxWidth: '80%',
  paddingHorizontal: '$md',
  paddingVertical: '$sm',
  borderRadius: '$card',
  borderBottomLeftRadius: '$small',
  borderWidth: 1,
  borderColor: '$border',
  backgroundColor: '$surface',
} as const;

const OWN_BUBBLE_STYLE = {
  ...PEER_BUBBLE_STYLE,
  borderBottomLeftRadius: '$card',
  borderBottomRightRadius: '$small',
  borderColor: '$selected',
  backgroundColor: '$selected',
} as const;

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

/** A tap on the other collector's message shows its Report link. */
function Bubble({ row: { body, message }, isOwn }: { row: ThreadRow; isOwn: boolean }) {
  const [isSelected, setIsSelected] = useState(false);
  const text = (
    <Text color={message?.isRemoved ? '$textSecondary' : isOwn ? '$onSelected' : '$text'} userSelect="text">
      {message?.isRemoved ? 'Message removed' : body}
    </Text>
  );
  if (isOwn) return <YStack {...OWN_BUBBLE_STYLE}>{text}</YStack>;
  if (!message || message.isRemoved) return <YStack {...PEER_BUBBLE_STYLE}>{text}</YStack>;
  return (
    <>
      <Touchable
        {...PEER_BUBBLE_STYLE}
        label={body}
        accessibilityHint="Shows the link that reports this message"
        hitSlop={SPACE.xs}
        onPress={() => setIsSelected(!isSelected)}
      >
        {text}
      </Touchable>
      {isSelected && (
        <ReportButton
          targetType="message"
          targetId={message.id}
          variant="link"
          onReported={() => setIsSelected(false)}
        />
      )}
    </>
  );
}

export function MessageRow({ row, isOwn, isLatest }: { row: ThreadRow; isOwn: boolean; isLatest: boolean }) {
  const { now } = useServices();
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
      {(row.body !== '' || !row.card) && <Bubble row={row} isOwn={isOwn} />}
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
