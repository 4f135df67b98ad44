// The Owned and For trade segments: a grid with sorting, filters and selection.
import { useState } from 'react';
import { Button } from '../../components/Button';
import { NoFilterMatchState } from '../../components/NoFilterMatchState';
import { EmptyState } from '../../components/EmptyState';
import { usePinList } from '../../hooks/usePinList';
import { selectCollectionTotals } from '../../store/collection/totals';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences';
import { NoPinsState } from './emptyStates';
import { FilterBar, NO_FILTERS, useCollectionSort } from './FilterBar';
import { PinGrid } from './PinGrid';
import { SelectionFooter } from './SelectionFooter';
import { TotalsCard } from './TotalsCard';
import { useCollectionRefresh } from './useCollectionRefresh';
import { useSelection } from './useSelection';

function NothingForTradeState() {
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon="swap-horizontal"
      pin="swirl"
      material="navy"
      title="Nothing for trade yet"
      message="Mark your doubles for trade, and other collectors can find them."
    >
      <Button
        label="Choose from your pins"
        variant="secondary"
        onPress={() => dispatch(updatePreferences({ collectionSegment: 'owned' }))}
      />
    </EmptyState>
  );
}

export function OwnedSegment({ scope }: { scope: 'owned' | 'forTrade' }) {
  const isTradeList = scope === 'forTrade';
  const [filters, setFilters] = useState(NO_FILTERS);
  const pinIds = usePinList({ scope, sort: useCollectionSort(), filters });
  const hasPins = useAppSelector(
    (state) => selectCollectionTotals(state)[isTradeList ? 'tradePinCount' : 'pinCount'] > 0,
  );
  const selection = useSelection();
  const isSelecting = selection.selectedIds !== null;
  const startSelection = () => selection.setSelectedIds(new Set());
  const emptyState = isTradeList ? <NothingForTradeState /> : <NoPinsState />;

  return (
    <>
      <PinGrid
        pinIds={pinIds}
        selection={selection}
        captionKind={isTradeList ? 'trade' : undefined}
        onRefresh={useCollectionRefresh()}
        header={
          <>
            {!isTradeList && <TotalsCard />}
            {hasPins && (
              <FilterBar
                scope={scope}
                filters={filters}
                onChange={setFilters}
                onSelect={isSelecting ? undefined : startSelection}
              />
            )}
          </>
        }
        empty={hasPins ? <NoFilterMatchState onClear={() => setFilters(NO_FILTERS)} /> : emptyState}
      />
      {isSelecting && <SelectionFooter listedIds={pinIds} selection={selection} isTradeList={isTradeList} />}
    </>
  );
}
