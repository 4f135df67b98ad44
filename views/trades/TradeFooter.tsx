// What I can do with a trade in its current status.
import { useNavigation } from '@react-navigation/native';
import {
  useApplyTradeActionMutation,
  useConfirmTradeReceiptMutation,
  useMarkTradeSentMutation,
  type Trade,
} from '../../api/generated';
import type { ButtonProps } from '../../components/Button';
import { ConfirmedAction } from '../../components/ConfirmedAction';
import { Footer } from '../../components/Footer';
import { OfflineNotice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { TrackingNoteSheet } from '../../components/TrackingNoteSheet';
import { OfferActions } from '../../components/trades/OfferActions';
import { useDisclosure } from '../../hooks/useDisclosure';
import { listTradeTasks } from './tradeProgress';

interface TaskButtonProps extends Pick<ButtonProps, 'variant'> {
  trade: Trade;
}

function AddressButton({ trade, variant }: TaskButtonProps) {
  const navigation = useNavigation();
  return (
    <SubmitButton
      label="Add my address"
      variant={variant}
      onPress={() => navigation.navigate('TradeAddress', { tradeId: trade.id })}
    />
  );
}

export function ShipmentButton({
  trade,
  variant,
  label = 'Mark my pins sent',
}: TaskButtonProps & { label?: string }) {
  const [markTradeSent] = useMarkTradeSentMutation();
  const { open, sheetProps } = useDisclosure();
  return (
    <>
      <SubmitButton label={label} variant={variant} onPress={open} />
      <TrackingNoteSheet
        {...sheetProps}
        recipientName={trade.partnerSide.collector.displayName}
        isSent={trade.ownSide.sentAt !== null}
        savedNote={trade.ownSide.trackingNote}
        sendRequest={(trackingNote) => markTradeSent({ tradeId: trade.id, shipment: { trackingNote } })}
      />
    </>
  );
}

function ReceiptButton({ trade, variant }: TaskButtonProps) {
  const [confirmReceipt, { isLoading }] = useConfirmTradeReceiptMutation();
  return (
    <ConfirmedAction
      label={trade.method === 'postal' ? 'Their pins arrived' : 'We’ve swapped'}
      variant={variant}
      isLoading={isLoading}
      question={{
        title: 'Is everything as agreed?',
        message: 'Check the pins first. Once you’ve both confirmed, they move between your collections.',
        confirmLabel: 'Yes, I have the pins',
        isDestructive: false,
      }}
      sendRequest={() => confirmReceipt({ tradeId: trade.id })}
    />
  );
}

export function CancelTradeButton({ trade }: { trade: Trade }) {
  const [applyTradeAction, { isLoading }] = useApplyTradeActionMutation();
  return (
    <ConfirmedAction
      label="Cancel trade"
      variant="link"
      isLoading={isLoading}
      question={{
        title: 'Cancel this trade?',
        message: `We’ll tell ${trade.partnerSide.collector.displayName}, and both sides’ pins are free again.`,
        confirmLabel: 'Yes, cancel it',
      }}
      sendRequest={() => applyTradeAction({ tradeId: trade.id, tradeActionInput: { action: 'cancel' } })}
    />
  );
}

const TASK_BUTTONS = { addAddress: AddressButton, markSent: ShipmentButton, confirmReceipt: ReceiptButton };

export function TradeFooter({ trade }: { trade: Trade }) {
  const tasks = listTradeTasks(trade);
  if (trade.status !== 'offered' && tasks.length === 0) return null;
  return (
    <Footer>
      <OfflineNotice />
      {trade.status === 'offered' && <OfferActions offer={trade} />}
      {tasks.map((task, index) => {
        const TaskButton = TASK_BUTTONS[task];
        return <TaskButton key={task} trade={trade} variant={index === 0 ? 'primary' : 'secondary'} />;
      })}
    </Footer>
  );
}
