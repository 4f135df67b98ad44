// My address for a postal trade. It starts from the address of my last checkout.
import { useGetCartQuery, useGetTradeQuery } from '../../api/generated';
import { createEmptyAddress } from '../../components/AddressFields';
import { QueryView } from '../../components/QueryView';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { TradeAddressForm } from '../../views/trades/TradeAddressForm';
import { TradesFrame } from '../../views/trades/TradesFrame';

const SKELETON = <RowsSkeleton rowCount={4} />;

export function TradeAddressScreen({ route }: ScreenProps<'TradeAddress'>) {
  const query = useGetTradeQuery({ tradeId: route.params.tradeId });
  const cart = useGetCartQuery({});
  return (
    <TradesFrame title="Your address">
      <QueryView query={query} subject="trade" skeleton={SKELETON}>
        {(trade) => {
          if (cart.isLoading && !cart.isError) return SKELETON;
          const { address, collector } = trade.ownSide;
          return (
            <TradeAddressForm
              trade={trade}
              initialAddress={address ?? cart.data?.lastAddress ?? createEmptyAddress(collector.country)}
            />
          );
        }}
      </QueryView>
    </TradesFrame>
  );
}
