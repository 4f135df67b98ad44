// Merges a conversation's history, live messages and outbox into the rows of its thread, newest first.
import dayjs from 'dayjs';
import type { Message, MessagePage } from '../../api/generated';
import type { LiveMessage, OutgoingMessage } from './messagesSlice';

export interface ThreadRow extends Pick<Message, 'body' | 'card' | 'createdAt' | 'senderId'> {
  /** The same before and after the acknowledgement. */
  key: string;
  message?: Message;
  outgoing?: OutgoingMessage;
  isFirstOfDay: boolean;
  /** Ends a run of one sender's messages, which shows its time once. */
  isLastOfGroup: boolean;
}

const GROUP_GAP_MINUTES = 5;

export function mergeMessages(pages: MessagePage[], liveMessages: LiveMessage[]): Message[] {
  const history = pages.flatMap((page) => page.items);
  const messagesById = new Map(history.map((message) => [message.id, message]));
  // A live message from before the loaded pages would hide the gap between them.
  const oldestSequence = history.at(-1)?.sequence ?? 0;
  for (const { message, isStale } of liveMessages) {
    if (message.sequence >= oldestSequence && !(isStale && messagesById.has(message.id))) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort((first, second) => second.sequence - first.sequence);
}

export function listThreadRows(
  messages: Message[],
  outbox: OutgoingMessage[],
  accountId: string,
): ThreadRow[] {
  const storedClientIds = new Set(messages.map(({ clientId }) => clientId));
  const entries = [
    ...outbox
      .filter(({ clientId }) => !storedClientIds.has(clientId))
      .reverse()
      .map((outgoing) => ({ ...outgoing, senderId: accountId, outgoing })),
    ...messages.map((message) => ({ ...message, message })),
  ];
  return entries.map((entry, index) => {
    const [newer, older] = [entries[index - 1], entries[index + 1]];
    return {
      ...entry,
      key: `${entry.senderId}:${entry.clientId}`,
      isFirstOfDay: !older || !dayjs(entry.createdAt).isSame(older.createdAt, 'day'),
      isLastOfGroup:
        newer?.senderId !== entry.senderId ||
        dayjs(newer.createdAt).diff(entry.createdAt, 'minute') >= GROUP_GAP_MINUTES,
    };
  });
}
