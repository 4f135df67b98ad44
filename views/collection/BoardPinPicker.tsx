// Ticks many owned pins to add to a board, or many of its pins to take off it.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'tamagui';
import { LIMITS } from '../../api/generatedLimits';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { StackHeader } from '../../components/StackHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePinList } from '../../hooks/usePinList';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { planAddToBoard, planRemoveFromBoard } from '../../store/collection/boardPlans';
import { selectBoardPinCount } from '../../store/collection/selectors';
import { selectCollectionTotals } from '../../store/collection/totals';
import type { Board } from '../../store/collection/types';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/format';
import { BrowseCatalogButton, NoPinsState } from './emptyStates';
import { FilterBar, NO_FILTERS, useCollectionSort } from './FilterBar';
import { PinGrid } from './PinGrid';
import { useSelection } from './useSelection';

export function BoardPinPicker({ board, isAdding }: { board: Board; isAdding: boolean }) {
  const navigation = useNavigation();
  const commitWithUndo = useUndoableEdit();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const selection = useSelection(new Set());
  const hasPins = useAppSelector((state) => selectCollectionTotals(state).pinCount > 0);
  const freeCount = LIMITS.boardPinCount - useAppSelector((state) => selectBoardPinCount(state, board.id));

  const ownedIds = usePinList({
    scope: 'owned',
    sort: useCollectionSort(),
    filters,
    query: useDebouncedValue(text.trim()),
  });
  const listedIds = useMemo(() => {
    const memberIds = new Set(board.pinIds);
    return ownedIds.filter((pinId) => memberIds.has(pinId) !== isAdding);
  }, [ownedIds, board.pinIds, isAdding]);

  const selectedIds = [...(selection.selectedIds ?? [])];
  const subject = selectedIds.length > 0 ? formatCount(selectedIds.length, 'pin') : 'pins';
  const isOverLimit = isAdding && selectedIds.length > freeCount;
  const isEverySelected = listedIds.every((pinId) => selection.selectedIds?.has(pinId));

  function applySelection() {
    navigation.goBack();
    if (isAdding) commitWithUndo(`Added ${subject}`, (data) => planAddToBoard(data, board, selectedIds));
    else commitWithUndo(`Took ${subject} off the board`, () => planRemoveFromBoard(board, selectedIds));
  }

  return (
    <>
      <StackHeader title={`${isAdding ? 'Add to' : 'Remove from'} “${board.name}”`}>
        {listedIds.length > 0 && (
          <Button
            label={isEverySelected ? 'Select none' : 'Select all'}
            variant="link"
            onPress={() =>
              selection.setSelectedIds(new Set(isEverySelected ? [] : [...selectedIds, ...listedIds]))
            }
          />
        )}
      </StackHeader>
      <View paddingHorizontal="$lg" paddingBottom="$xs">
        <SearchField label="Search your pins" value={text} onChangeText={setText} />
      </View>
      <PinGrid
        pinIds={listedIds}
        selection={selection}
        header={hasPins && <FilterBar scope="owned" filters={filters} onChange={setFilters} />}
        empty={
          hasPins ? (
            <EmptyState
              icon="search"
              title="No pins to show"
              message={
                isAdding
                  ? 'Every pin of yours that matches is already on this board.'
                  : 'No pin on this board matches.'
              }
            >
              {isAdding && <BrowseCatalogButton />}
            </EmptyState>
          ) : (
            <NoPinsState />
          )
        }
      />
      <Footer>
        {isOverLimit && (
          <Notice
            tone="warning"
            message={`A board holds ${LIMITS.boardPinCount} pins. This one has room for ${freeCount} more.`}
          />
        )}
        <Button
          label={`${isAdding ? 'Add' : 'Remove'} ${subject}`}
          variant={isAdding ? 'primary' : 'danger'}
          disabled={selectedIds.length === 0 || isOverLimit}
          onPress={applySelection}
        />
      </Footer>
    </>
  );
}
