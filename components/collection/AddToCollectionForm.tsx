// Asks for the quantity, condition and boards of a pin to add. It remembers the last condition and boards.
import { useState } from 'react';
import { LIMITS } from '../../api/generatedLimits';
import type { AddToCollectionOptions } from '../../hooks/usePinActions';
import type { CopyAddition } from '../../store/collection/pinPlans';
import { selectOwnedRows } from '../../store/collection/selectors';
import type { Pin } from '../../store/collection/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences, updatePreferences } from '../../store/preferences';
import { CONDITION_LABELS, listChoices } from '../../utils/collectionLabels';
import { formatCount } from '../../utils/format';
import { Button } from '../Button';
import { ChoiceChips } from '../ChoiceChips';
import { Notice } from '../Notice';
import { Stepper } from '../Stepper';
import { AdditionPrivacyHint } from './AdditionPrivacyHint';
import { BoardStrip } from './BoardStrip';
import { PinSheetContent } from './PinSheetContent';

interface AddToCollectionFormProps extends Pick<AddToCollectionOptions, 'initialCopy'> {
  pin: Pin;
  onSubmit: (addition: Omit<CopyAddition, 'pinId'>) => void;
}

export function AddToCollectionForm({ pin, initialCopy, onSubmit }: AddToCollectionFormProps) {
  const dispatch = useAppDispatch();
  const { lastCondition, lastBoardIds } = useAppSelector(selectPreferences);
  const ownedRows = useAppSelector((state) => selectOwnedRows(state, pin.id));
  const [requestedQuantity, setRequestedQuantity] = useState(initialCopy?.quantity ?? 1);
  const [condition, setCondition] = useState(initialCopy?.condition ?? lastCondition);
  const [boardIds, setBoardIds] = useState(lastBoardIds);

  const maxQuantity =
    LIMITS.ownedQuantity - (ownedRows.find((row) => row.condition === condition)?.quantity ?? 0);
  const quantity = Math.max(1, Math.min(requestedQuantity, maxQuantity));
  const ownedSummary = ownedRows.map(
    (row) => `${row.quantity} ${CONDITION_LABELS[row.condition].toLowerCase()}`,
  );

  function submitAddition() {
    onSubmit({ quantity, condition, boardIds });
    dispatch(updatePreferences({ lastCondition: condition, lastBoardIds: boardIds }));
  }

  return (
    <PinSheetContent
      pin={pin}
      title="Add to collection"
      footer={
        <Button
          label={`Add ${formatCount(quantity, 'pin')}`}
          disabled={maxQuantity === 0}
          onPress={submitAddition}
        />
      }
    >
      {ownedRows.length > 0 && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={`You already own ${ownedSummary.join(', ')}.${maxQuantity === 0 ? ` The limit is ${LIMITS.ownedQuantity}.` : ''}`}
        />
      )}
      <Stepper label="Quantity" value={quantity} min={1} max={maxQuantity} onChange={setRequestedQuantity} />
      <ChoiceChips
        label="Condition"
        choices={listChoices(CONDITION_LABELS)}
        value={condition}
        onChange={setCondition}
      />
      <BoardStrip pin={pin} selectedIds={boardIds} onChange={setBoardIds} />
      {ownedRows.length === 0 && <AdditionPrivacyHint boardIds={boardIds} />}
    </PinSheetContent>
  );
}
