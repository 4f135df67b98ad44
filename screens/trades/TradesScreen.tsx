// My active and past trades.
import { useState } from 'react';
import { View } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import type { TradeList } from '../../api/generated';
import { useTradePagesInfiniteQuery } from '../../api/tradePages';
import { useSkipForGuest } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../navigation/types';
import { listChoices } from '../../utils/collectionLabels';
import { TradeRow } from '../../views/trades/TradeRow';
import { TradesFrame } from '../../views/trades/TradesFrame';

const LIST_LABELS: Record<TradeList, string> = { active: 'Active', past: 'Past' };
const EMPTY_STATES = {
  active: {
    title: 'No active trades',
    message: 'Offers that you send or get appear here, until the swap is done.',
  },
  past: { title: 'No past trades', message: 'Finished trades and closed offers are kept here.' },
};

export function TradesScreen({ navigation }: ScreenProps<'Trades'>) {
  const [list, setList] = useState<TradeList>('active');
  const query = useTradePagesInfiniteQuery({ list }, { ...ALWAYS_REFETCH, ...useSkipForGuest() });
  return (
    <TradesFrame title="My trades">
      <View paddingBottom="$sm">
        <Segments segments={listChoices(LIST_LABELS)} value={list} onChange={setList} />
      </View>
      <PagedList
        key={list}
        query={{ ...query, data: query.currentData }}
        skeleton={<CardsSkeleton />}
        renderItem={(trade) => <TradeRow trade={trade} />}
        empty={
          <EmptyState icon="swap-horizontal" pin="owl" material="green" {...EMPTY_STATES[list]}>
            <Button
              label="See trade matches"
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'Community', params: { segment: 'matches' } })
              }
            />
          </EmptyState>
        }
      />
    </TradesFrame>
  );
}
