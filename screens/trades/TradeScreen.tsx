// One trade: where it stands, its pins, its addresses and what to do next.
import { View } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useGetTradeQuery, type Trade } from '../../api/generated';
import { useSkipForGuest } from '../../components/AccountScreen';
import { IconButton } from '../../components/IconButton';
import { PageTitle } from '../../components/PageTitle';
import { QueryView } from '../../components/QueryView';
import { RatingCard } from '../../components/RatingCard';
import { ReportButton } from '../../components/ReportButton';
import { ScrollBody } from '../../components/ScrollBody';
import { RowsSkeleton } from '../../components/Skeleton';
import { Timeline } from '../../components/Timeline';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { TradePartnerCard, TradePinsCard } from '../../views/trades/TradeDetails';
import { CancelTradeButton, TradeFooter } from '../../views/trades/TradeFooter';
import { describeTrade, listTradeSteps, listTradeTasks } from '../../views/trades/tradeProgress';
import { TradesFrame } from '../../views/trades/TradesFrame';

const REPORTABLE_STATUSES: Trade['status'][] = ['in_progress', 'in_review', 'completed'];

function TradeContent({ trade, refetch }: { trade: Trade; refetch: () => unknown }) {
  const { now } = useServices();
  const [title, subtitle] = describeTrade(trade, now());
  // The address to mail to comes first while it is what the collector needs.
  const isReadyToSend = listTradeTasks(trade)[0] === 'markSent';
  return (
    <>
      <ScrollBody onRefresh={refetch}>
        <View aria-live="polite">
          <PageTitle title={title} subtitle={subtitle} />
        </View>
        {trade.status === 'completed' && (
          <RatingCard subjectType="trade" subjectId={trade.id} partner={trade.partnerSide.collector} />
        )}
        {isReadyToSend && <TradePartnerCard trade={trade} />}
        <TradePinsCard trade={trade} />
        <Timeline steps={listTradeSteps(trade, now())} />
        {!isReadyToSend && <TradePartnerCard trade={trade} />}
        {trade.status === 'accepted' && <CancelTradeButton trade={trade} />}
        {REPORTABLE_STATUSES.includes(trade.status) && (
          <ReportButton variant="link" targetType="trade" targetId={trade.id} onReported={refetch} />
        )}
      </ScrollBody>
      <TradeFooter trade={trade} />
    </>
  );
}

export function TradeScreen({ route, navigation }: ScreenProps<'Trade'>) {
  const query = useGetTradeQuery(
    { tradeId: route.params.tradeId },
    { ...ALWAYS_REFETCH, ...useSkipForGuest() },
  );
  const loaded = query.currentData;
  return (
    <TradesFrame
      title={loaded ? `Trade ${loaded.number}` : 'Trade'}
      headerButtons={
        loaded && (
          <IconButton
            icon="chatbubble-outline"
            label="Open conversation"
            onPress={() =>
              navigation.navigate('Conversation', { conversationId: loaded.conversationId }, { pop: true })
            }
          />
        )
      }
    >
      <QueryView query={query} subject="trade" skeleton={<RowsSkeleton rowCount={4} />}>
        {(trade) => <TradeContent trade={trade} refetch={query.refetch} />}
      </QueryView>
    </TradesFrame>
  );
}
