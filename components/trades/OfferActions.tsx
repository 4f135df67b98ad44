// The answers to an open offer: Decline, Counter and Accept for its recipient, and Withdraw for its proposer.
import { useNavigation } from '@react-navigation/native';
import { XStack } from 'tamagui';
import { useApplyTradeActionMutation, type TradeAction, type TradeOffer } from '../../api/generated';
import { useRequestToast } from '../../hooks/useRequestToast';
import { playImpactHaptic } from '../../services/haptics';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { ConfirmedAction } from '../ConfirmedAction';
import { SubmitButton } from '../SubmitButton';

interface OfferActionsProps {
  offer: TradeOffer;
  compact?: boolean;
  onAccepted?: () => void;
}

export function OfferActions({ offer, compact, onAccepted }: OfferActionsProps) {
  const navigation = useNavigation();
  const reportRequest = useRequestToast();
  const isProposer = useAppSelector(selectAccountId) === offer.proposerId;
  const [applyTradeAction, { isLoading, originalArgs }] = useApplyTradeActionMutation();
  const sendAction = (action: TradeAction) =>
    applyTradeAction({ tradeId: offer.id, tradeActionInput: { action } });
  const buttonProps = { compact, disabled: isLoading, flexGrow: 1 };

  async function acceptOffer() {
    if (!(await reportRequest(sendAction('accept')))) return;
    playImpactHaptic();
    onAccepted?.();
  }

  if (isProposer) {
    return (
      <ConfirmedAction
        label="Withdraw offer"
        variant="outline"
        compact={compact}
        isLoading={isLoading}
        question={{
          title: 'Withdraw this offer?',
          message: 'You can send a new one at any time.',
          confirmLabel: 'Withdraw it',
        }}
        sendRequest={() => sendAction('withdraw')}
      />
    );
  }
  return (
    <XStack gap="$sm" flexWrap="wrap">
      <ConfirmedAction
        {...buttonProps}
        label="Decline"
        variant="outline"
        question={{
          title: 'Decline this offer?',
          message: 'If it’s close, Counter lets you suggest different pins instead.',
          confirmLabel: 'Decline it',
        }}
        sendRequest={() => sendAction('decline')}
      />
      <SubmitButton
        {...buttonProps}
        label="Counter"
        variant="secondary"
        onPress={() =>
          navigation.navigate('TradeOffer', { collectorId: offer.proposerId, counteredOffer: offer })
        }
      />
      <SubmitButton
        {...buttonProps}
        label="Accept"
        flexGrow={6}
        isLoading={isLoading && originalArgs?.tradeActionInput.action === 'accept'}
        onPress={() => void acceptOffer()}
      />
    </XStack>
  );
}
