// Order status: where one purchase or sale stands, and what can be done with it.
import { View } from 'tamagui';
import { AccountScreen } from '../../components/AccountScreen';
import { MessageButton } from '../../components/MessageButton';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { QueryView } from '../../components/QueryView';
import { RatingCard } from '../../components/RatingCard';
import { ReportButton } from '../../components/ReportButton';
import { ScrollBody } from '../../components/ScrollBody';
import { RowsSkeleton } from '../../components/Skeleton';
import { Timeline } from '../../components/Timeline';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { OrderDetails } from '../../views/market/OrderDetails';
import { OrderFooter } from '../../views/market/OrderFooter';
import { describeOrder, listOrderSteps } from '../../views/market/orderLabels';
import { useOrder } from '../../views/market/useOrder';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { now } = useServices();
  const query = useOrder(route.params.orderId);
  const partner = query.currentData?.[query.currentData.role === 'buyer' ? 'seller' : 'buyer'];
  return (
    <AccountScreen
      headerButtons={partner?.handle ? <MessageButton collector={partner} /> : null}
      title={query.currentData ? `Order ${query.currentData.number}` : 'Order'}
    >
      <QueryView query={query} subject="order" skeleton={<RowsSkeleton rowCount={4} />}>
        {(order) => {
          const [title, message] = describeOrder(order, now());
          return (
            <>
              <ScrollBody onRefresh={query.refetch}>
                <View aria-live="polite">
                  <PageTitle title={title} subtitle={message} />
                </View>
                {order.isHeld && !order.settledAt && (
                  <Notice
                    tone="warning"
                    message="A moderator is looking into this order. The payout waits until they decide."
                  />
                )}
                {order.status === 'completed' && (
                  <RatingCard
                    subjectType="order"
                    subjectId={order.id}
                    partner={order.role === 'buyer' ? order.seller : order.buyer}
                  />
                )}
                <Timeline steps={listOrderSteps(order, now())} />
                <OrderDetails order={order} />
                {order.paidAt && order.status !== 'refunded' && (
                  <ReportButton
                    variant="link"
                    targetType="order"
                    targetId={order.id}
                    onReported={() => void query.refetch()}
                  />
                )}
              </ScrollBody>
              <OrderFooter order={order} />
            </>
          );
        }}
      </QueryView>
    </AccountScreen>
  );
}
