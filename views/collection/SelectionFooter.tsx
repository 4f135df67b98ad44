// What can be done with the ticked pins: add them to a board, offer or withdraw them, or remove them.
import { useIsFocused } from '@react-navigation/native';
import { XStack } from 'tamagui';
import { Button } from '../../components/Button';
import { BoardPickerSheet } from '../../components/collection/BoardPickerSheet';
import { Footer } from '../../components/Footer';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useListingPauseWarning } from '../../hooks/useListingPauseWarning';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { planMarkForTrade, planRemovePins, planStopTrading } from '../../store/collection/pinPlans';
import { formatCount, formatNumber } from '../../utils/format';
import type { PinSelection } from './useSelection';

interface SelectionFooterProps {
  /** The pins in the grid. A ticked pin that a filter hides is not acted on. */
  listedIds: readonly string[];
  selection: PinSelection;
  isTradeList: boolean;
}

export function SelectionFooter({
  listedIds,
  selection: { selectedIds, setSelectedIds },
  isTradeList,
}: SelectionFooterProps) {
  const commitWithUndo = useUndoableEdit();
  const boardPicker = useDisclosure();
  const endSelection = () => setSelectedIds(null);
  useBackButton(useIsFocused(), endSelection);

  const pinIds = listedIds.filter((pinId) => selectedIds?.has(pinId));
  const listingWarning = useListingPauseWarning(pinIds);
  const isEverySelected = pinIds.length === listedIds.length;
  const subject = formatCount(pinIds.length, 'pin');
  const buttonProps = { compact: true, flexGrow: 1, disabled: pinIds.length === 0 };

  function applyToSelection(message: string, createPlan: typeof planRemovePins) {
    commitWithUndo(message, (data) => createPlan(data, pinIds));
    endSelection();
  }

  return (
    <Footer isAboveTabBar>
      <XStack alignItems="center" gap="$lg" marginTop={-SPACE.sm}>
        <Text weight="semibold" flex={1} aria-live="polite">
          {formatNumber(pinIds.length)} selected
        </Text>
        <Button
          label={isEverySelected ? 'Select none' : 'Select all'}
          variant="link"
          onPress={() => setSelectedIds(new Set(isEverySelected ? [] : listedIds))}
        />
        <Button label="Done" variant="link" onPress={endSelection} />
      </XStack>
      {listingWarning && (
        <Text variant="caption" secondary>
          {listingWarning}
        </Text>
      )}
      <XStack flexWrap="wrap" gap="$sm">
        <Button label="Add to board" onPress={boardPicker.open} {...buttonProps} />
        {isTradeList ? (
          <Button
            label="Stop trading"
            variant="secondary"
            onPress={() => applyToSelection(`${subject} no longer for trade`, planStopTrading)}
            {...buttonProps}
          />
        ) : (
          <Button
            label="Mark for trade"
            variant="secondary"
            onPress={() => applyToSelection(`${subject} marked for trade`, planMarkForTrade)}
            {...buttonProps}
          />
        )}
        <Button
          label="Remove"
          variant="danger"
          onPress={() => applyToSelection(`Removed ${subject}`, planRemovePins)}
          {...buttonProps}
        />
      </XStack>
      <BoardPickerSheet {...boardPicker.sheetProps} pinIds={pinIds} onAdded={endSelection} />
    </Footer>
  );
}
