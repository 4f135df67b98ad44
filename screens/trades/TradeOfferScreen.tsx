// A new offer to a collector, or a counter-offer that starts from theirs.
import { useGetCollectorQuery } from '../../api/generated';
import { QueryView } from '../../components/QueryView';
import { GridSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { OfferComposer } from '../../views/trades/OfferComposer';
import { TradesFrame } from '../../views/trades/TradesFrame';

export function TradeOfferScreen({ route }: ScreenProps<'TradeOffer'>) {
  const { collectorId, counteredOffer } = route.params;
  const query = useGetCollectorQuery({ collectorId });
  const kind = counteredOffer ? 'Counter-offer' : 'Offer';
  return (
    <TradesFrame title={query.currentData ? `${kind} to ${query.currentData.displayName}` : kind}>
      <QueryView query={query} subject="collector" skeleton={<GridSkeleton />}>
        {(partner) => <OfferComposer partner={partner} counteredOffer={counteredOffer} />}
      </QueryView>
    </TradesFrame>
  );
}
