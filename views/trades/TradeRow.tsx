// One trade in the list of trades.
import { useNavigation } from '@react-navigation/native';
import type { Trade } from '../../api/generated';
import { TouchableCard } from '../../components/Card';
import { CollectorLine } from '../../components/CollectorLine';
import { describeTerms, TradeTerms } from '../../components/trades/TradeTerms';
import { useServices } from '../../hooks/useServices';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getTradeBadge, splitTradeItems, TRADE_METHOD_LABELS } from '../../utils/tradeLabels';
import { listTradeTasks, type TradeTask } from './tradeProgress';

const TASK_LABELS: Partial<Record<TradeTask, string>> = {
  addAddress: 'Add your address',
  markSent: 'To send',
};

export function TradeRow({ trade }: { trade: Trade }) {
  const navigation = useNavigation();
  const { now } = useServices();
  const accountId = trade.ownSide.collector.id;
  const { collector } = trade.partnerSide;
  const sides = splitTradeItems(trade, accountId);
  const [task] = trade.status === 'in_review' ? [] : listTradeTasks(trade);
  const taskLabel = task && TASK_LABELS[task];
  const badge = taskLabel
    ? ({ label: taskLabel, tone: 'warning' } as const)
    : getTradeBadge(trade, accountId);
  return (
    <TouchableCard
      label={`Trade with ${collector.displayName}, ${badge.label}. ${describeTerms(sides)}`}
      gap="$md"
      padding="$md"
      marginBottom="$sm"
      onPress={() => navigation.navigate('Trade', { tradeId: trade.id })}
    >
      <CollectorLine
        collector={collector}
        caption={joinDetails(TRADE_METHOD_LABELS[trade.method], formatDay(trade.updatedAt, now()))}
        badge={badge}
      />
      <TradeTerms {...sides} />
    </TouchableCard>
  );
}
