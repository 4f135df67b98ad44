// What the buyer or the seller can do with an order in its current status.
import { useNavigation } from '@react-navigation/native';
import {
  useCancelOrderMutation,
  useCompleteOrderMutation,
  useGetPayoutsQuery,
  useRefundOrderMutation,
  useShipOrderMutation,
  type Order,
} from '../../api/generated';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmedAction } from '../../components/ConfirmedAction';
import { Footer } from '../../components/Footer';
import { Notice, OfflineNotice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { TrackingNoteSheet } from '../../components/TrackingNoteSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatPrice } from '../../utils/format';
import { useProcessorPage } from './useProcessorPage';

function PaymentActions({ order: { id: orderId, paymentUrl, totalCents, currency } }: { order: Order }) {
  const [cancelOrder, { isLoading }] = useCancelOrderMutation();
  const openProcessorPage = useProcessorPage();
  return (
    <ButtonRow>
      <ConfirmedAction
        flexGrow={1}
        label="Cancel order"
        variant="outline"
        isLoading={isLoading}
        question={{
          title: 'Cancel this order?',
          message: 'The pins stay in your cart, but others can buy them again.',
          confirmLabel: 'Yes, cancel it',
        }}
        sendRequest={() => cancelOrder({ orderId })}
      />
      {paymentUrl && (
        <SubmitButton
          label={`Pay ${formatPrice(totalCents, currency)}`}
          flexGrow={4}
          flexShrink={1}
          onPress={() => void openProcessorPage(paymentUrl)}
        />
      )}
    </ButtonRow>
  );
}

function ArrivalAction({ order }: { order: Order }) {
  const [completeOrder, { isLoading }] = useCompleteOrderMutation();
  const message = `This completes the order and pays ${order.seller.displayName}. Check the pins first.`;
  return (
    <ConfirmedAction
      label="My pins arrived"
      isLoading={isLoading}
      question={{
        title: 'Is everything as described?',
        message,
        confirmLabel: 'Yes, complete the order',
        isDestructive: false,
      }}
      sendRequest={() => completeOrder({ orderId: order.id })}
    />
  );
}

function SellerActions({ order }: { order: Order }) {
  const navigation = useNavigation();
  const [refundOrder, { isLoading }] = useRefundOrderMutation();
  const [shipOrder] = useShipOrderMutation();
  const accountStatus = useGetPayoutsQuery().data?.accountStatus;
  const shipSheet = useDisclosure();
  const needsAccount = accountStatus !== undefined && accountStatus !== 'ready';
  const message = `${order.buyer.displayName} gets ${formatPrice(order.totalCents, order.currency)} back, and the pins return to your collection. This can’t be undone.`;
  return (
    <>
      {needsAccount && (
        <Notice tone="warning" icon="wallet-outline" message="Connect a payout account before you ship." />
      )}
      <ButtonRow>
        <ConfirmedAction
          flexGrow={1}
          label="Refund"
          variant="outline"
          isLoading={isLoading}
          question={{ title: 'Refund this order?', message, confirmLabel: 'Refund in full' }}
          sendRequest={() => refundOrder({ orderId: order.id })}
        />
        {needsAccount ? (
          <SubmitButton
            label="Set up payouts"
            flexGrow={4}
            flexShrink={1}
            onPress={() => navigation.navigate('Payouts')}
          />
        ) : (
          <SubmitButton
            label={order.status === 'paid' ? 'Mark as shipped' : 'Edit tracking note'}
            variant={order.status === 'paid' ? 'primary' : 'secondary'}
            flexGrow={4}
            flexShrink={1}
            onPress={shipSheet.open}
          />
        )}
      </ButtonRow>
      <TrackingNoteSheet
        {...shipSheet.sheetProps}
        recipientName={order.buyer.displayName}
        isSent={order.status === 'shipped'}
        savedNote={order.trackingNote}
        sendRequest={(trackingNote) => shipOrder({ orderId: order.id, shipment: { trackingNote } })}
      />
    </>
  );
}

const ACTIONS: Record<Order['role'], Partial<Record<Order['status'], typeof SellerActions>>> = {
  buyer: { pending_payment: PaymentActions, shipped: ArrivalAction },
  seller: { paid: SellerActions, shipped: SellerActions },
};

export function OrderFooter({ order }: { order: Order }) {
  const Actions = ACTIONS[order.role][order.status];
  if (!Actions) return null;
  return (
    <Footer>
      <OfflineNotice />
      <Actions order={order} />
    </Footer>
  );
}
