// The round button that opens my conversation with a collector, optionally with a card attached.
import type { CollectorSummary } from '../api/generated';
import { useStartConversation } from '../hooks/useStartConversation';
import type { Attachment } from '../store/messages/messagesSlice';
import { IconButton } from './IconButton';

interface MessageButtonProps {
  collector: CollectorSummary;
  card?: Attachment;
  variant?: 'outline' | 'selected';
}

export function MessageButton({ collector, card, variant }: MessageButtonProps) {
  const { startConversation, isStarting } = useStartConversation();
  return (
    <IconButton
      icon="chatbubble-outline"
      label={`Message ${collector.displayName}`}
      variant={variant}
      disabled={isStarting}
      onPress={() => startConversation(collector.id, card)}
    />
  );
}
