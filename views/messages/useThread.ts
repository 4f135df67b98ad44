// The rows of a conversation's thread. While the thread is on screen, it is marked as read.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useMessagePagesInfiniteQuery } from '../../api/communityPages';
import { useMarkConversationReadMutation, type Conversation } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectIsConnected, selectLiveMessages, selectOutbox } from '../../store/messages/messagesSlice';
import { listThreadRows, mergeMessages } from '../../store/messages/threadRows';
import { selectAccountId } from '../../store/session';

export function useThread({ id: conversationId, peer }: Conversation) {
  const query = useMessagePagesInfiniteQuery(conversationId, ALWAYS_REFETCH);
  const accountId = useAppSelector(selectAccountId) ?? '';
  const liveMessages = useAppSelector((state) => selectLiveMessages(state, conversationId));
  const outbox = useAppSelector(selectOutbox);
  const pages = query.currentData?.pages;
  const rows = useMemo(() => {
    const ownOutbox = outbox.filter((message) => message.conversationId === conversationId);
    return pages ? listThreadRows(mergeMessages(pages, liveMessages), ownOutbox, accountId) : [];
  }, [pages, liveMessages, outbox, conversationId, accountId]);

  const isFocused = useIsFocused();
  // A request that failed while the connection was down is repeated when it returns.
  const isConnected = useAppSelector(selectIsConnected);
  const [markRead] = useMarkConversationReadMutation();
  const sequence = rows.find((row) => row.senderId === peer.id)?.message?.sequence;
  useEffect(() => {
    if (isFocused && sequence) void markRead({ conversationId, body: { sequence } });
  }, [isFocused, isConnected, sequence, conversationId, markRead]);

  return { query, rows };
}
