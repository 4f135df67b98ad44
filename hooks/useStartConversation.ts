// Opens my conversation with a collector, optionally with a card in its draft. A guest signs in first.
import { StackActions, useNavigation } from '@react-navigation/native';
import { getErrorMessage } from '../api/errors';
import { useStartConversationMutation } from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import { updateDraft, type Attachment } from '../store/messages/messagesSlice';
import { useRequireAccount } from './useRequireAccount';
import { useToast } from './useToast';

export function useStartConversation() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireAccount = useRequireAccount();
  const { showToast } = useToast();
  const [requestConversation, { isLoading }] = useStartConversationMutation();

  async function openConversation(collectorId: string, card?: Attachment) {
    const { data, error } = await requestConversation({ body: { collectorId } });
    if (!data) return showToast({ message: getErrorMessage(error), isError: true });
    if (card) dispatch(updateDraft({ conversationId: data.id, card }));
    navigation.dispatch(StackActions.push('Conversation', { conversationId: data.id }));
  }

  return {
    isStarting: isLoading,
    startConversation: (collectorId: string, card?: Attachment) =>
      requireAccount(() => void openConversation(collectorId, card)),
  };
}
