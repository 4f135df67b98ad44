// The socket's status, the messages that arrived over it, and what the collector has typed or is sending.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode, Message } from '../../api/generated';
import type { MessageCard } from '../../utils/messageLabels';

export type Attachment = Extract<MessageCard, { type: 'pin' | 'listing' }>;

export interface Draft {
  body: string;
  card: Attachment | null;
}

/** Stays in the outbox until the server acknowledges it. Without `errorCode`, each new connection sends it again. */
export interface OutgoingMessage extends Draft {
  clientId: string;
  conversationId: string;
  createdAt: string;
  errorCode?: ErrorCode;
}

export interface LiveMessage {
  message: Message;
  /** From an earlier connection, so the history may have a newer version. */
  isStale: boolean;
}

export interface UnsentMessages {
  drafts: Record<string, Draft>;
  outbox: OutgoingMessage[];
}

interface MessagesState extends UnsentMessages {
  isConnected: boolean;
  liveMessages: Record<string, LiveMessage[]>;
}

const initialState: MessagesState = { isConnected: false, drafts: {}, outbox: [], liveMessages: {} };

const EMPTY_DRAFT: Draft = { body: '', card: null };
const NO_LIVE_MESSAGES: LiveMessage[] = [];

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    openMessages: (_state, { payload }: PayloadAction<UnsentMessages | undefined>) => ({
      ...initialState,
      ...payload,
    }),
    setIsConnected(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
      if (!payload)
        for (const liveMessage of Object.values(state.liveMessages).flat()) liveMessage.isStale = true;
    },
    updateDraft(state, { payload }: PayloadAction<Partial<Draft> & { conversationId: string }>) {
      const { conversationId, ...changes } = payload;
      const draft = { ...(state.drafts[conversationId] ?? EMPTY_DRAFT), ...changes };
      if (draft.body || draft.card) state.drafts[conversationId] = draft;
      else delete state.drafts[conversationId];
    },
    queueMessage(state, { payload }: PayloadAction<OutgoingMessage>) {
      state.outbox.push(payload);
      delete state.drafts[payload.conversationId];
    },
    /** Clearing the code retries the message. */
    setSendError(state, { payload }: PayloadAction<{ clientId?: string; errorCode?: ErrorCode }>) {
      const message = state.outbox.find(({ clientId }) => clientId === payload.clientId);
      if (message) message.errorCode = payload.errorCode;
    },
    discardMessage(state, { payload }: PayloadAction<string>) {
      state.outbox = state.outbox.filter(({ clientId }) => clientId !== payload);
    },
    receiveMessage(state, { payload: message }: PayloadAction<Message>) {
      const others = state.liveMessages[message.conversationId]?.filter(
        (live) => live.message.id !== message.id,
      );
      state.liveMessages[message.conversationId] = [...(others ?? []), { message, isStale: false }];
      state.outbox = state.outbox.filter(({ clientId }) => clientId !== message.clientId);
    },
  },
  selectors: {
    selectIsConnected: (state) => state.isConnected,
    selectOutbox: (state) => state.outbox,
    selectDrafts: (state) => state.drafts,
    selectDraft: (state, conversationId: string) => state.drafts[conversationId] ?? EMPTY_DRAFT,
    selectLiveMessages: (state, conversationId: string) =>
      state.liveMessages[conversationId] ?? NO_LIVE_MESSAGES,
  },
});

export const {
  openMessages,
  setIsConnected,
  updateDraft,
  queueMessage,
  setSendError,
  discardMessage,
  receiveMessage,
} = messagesSlice.actions;
export const { selectIsConnected, selectOutbox, selectDrafts, selectDraft, selectLiveMessages } =
  messagesSlice.selectors;
