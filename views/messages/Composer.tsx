// Writes and sends a message. Without a connection, sending is disabled and the draft is kept.
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack } from 'tamagui';
import type { Conversation } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { IconButton } from '../../components/IconButton';
import { Notice, OfflineNotice } from '../../components/Notice';
import { TextInput } from '../../components/TextInput';
import { MAX_FONT_SCALE, SIZE } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../store/connectivity';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  queueMessage,
  selectDraft,
  selectIsConnected,
  updateDraft,
  type Draft,
} from '../../store/messages/messagesSlice';
import { AttachmentMenu } from './AttachmentMenu';
import { MessageCardView } from './MessageCardView';

/** At the default text size. With the padding, one line is as high as the buttons beside it. */
const LINE_HEIGHT = 22;
const INPUT_STYLE = { maxHeight: 130, paddingTop: 11, paddingBottom: 11 };

export function Composer({
  conversation: { id: conversationId, peer, canSend },
}: {
  conversation: Conversation;
}) {
  const dispatch = useAppDispatch();
  const { createId, now } = useServices();
  const draft = useAppSelector((state) => selectDraft(state, conversationId));
  const isConnected = useAppSelector(selectIsConnected);
  const [contentHeight, setContentHeight] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isOnline = useAppSelector(selectIsOnline);
  // The debounce hides the brief reconnection on returning to the app.
  const isReconnecting = useDebouncedValue(!isConnected) && isOnline;
  if (!canSend) return <Notice tone="muted" message="You can’t message this collector." />;

  const body = draft.body.trim();
  const changeDraft = (changes: Partial<Draft>) => dispatch(updateDraft({ conversationId, ...changes }));
  const sendDraft = () =>
    dispatch(
      queueMessage({
        ...draft,
        body,
        conversationId,
        clientId: createId(),
        createdAt: new Date(now()).toISOString(),
      }),
    );

  return (
    <>
      <OfflineNotice detail="Your draft is kept." />
      {isReconnecting && (
        <Notice tone="warning" icon="sync-outline" message="Reconnecting… Your draft is kept." />
      )}
      {draft.card && (
        <XStack alignItems="center">
          <MessageCardView card={draft.card} />
          <IconButton
            icon="close-circle"
            label="Remove attachment"
            variant="plain"
            onPress={() => changeDraft({ card: null })}
          />
        </XStack>
      )}
      <XStack alignItems="flex-end" gap="$sm">
        <AttachmentMenu peer={peer} onSelect={(card) => changeDraft({ card })} />
        <XStack
          flex={1}
          minHeight="$touch"
          paddingHorizontal="$lg"
          borderRadius="$card"
          backgroundColor="$surfaceMuted"
        >
          <TextInput
            multiline
            aria-label={`Message ${peer.displayName}`}
            placeholder="Message"
            maxLength={LIMITS.messageLength}
            style={[
              INPUT_STYLE,
              draft.body === ''
                ? { height: SIZE.touch + LINE_HEIGHT * (fontScale - 1) }
                : { minHeight: Math.min(contentHeight, INPUT_STYLE.maxHeight) },
            ]}
            onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
            value={draft.body}
            onChangeText={(text) => changeDraft({ body: text })}
          />
        </XStack>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          disabled={!isConnected || (!body && !draft.card)}
          onPress={sendDraft}
        />
      </XStack>
    </>
  );
}
