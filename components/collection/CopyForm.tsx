// Edits one owned row: its quantity, condition, trade quantity, note and visibility. It can also remove the row.
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { XStack } from 'tamagui';
import { LIMITS } from '../../api/generatedLimits';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { findRow } from '../../store/collection/entries';
import { getMovedNote, planEditCopy, planRemoveRow, type CopyValues } from '../../store/collection/pinPlans';
import { selectEntry } from '../../store/collection/selectors';
import type { OwnedRow, Pin } from '../../store/collection/types';
import { useAppSelector } from '../../store/hooks';
import { CONDITION_LABELS, listChoices } from '../../utils/collectionLabels';
import { formatCount } from '../../utils/format';
import { Button } from '../Button';
import { ChoiceChips } from '../ChoiceChips';
import { FormTextField } from '../FormTextField';
import { Notice } from '../Notice';
import { Stepper } from '../Stepper';
import { SwitchRow } from '../SwitchRow';
import type { SheetFormProps } from './FormSheet';
import { ListingClampNotice } from './ListingClampNotice';
import { PinSheetContent } from './PinSheetContent';

type FormValues = CopyValues & { note: string };

export function CopyForm({ pin, row, onDirtyChange, onDone }: SheetFormProps & { pin: Pin; row: OwnedRow }) {
  const commitWithUndo = useUndoableEdit();
  const { control, handleSubmit, setValue, formState } = useForm<FormValues>({
    defaultValues: { ...row, note: row.note ?? '' },
  });
  const [quantity, tradeQuantity, condition, isHidden] = useWatch({
    control,
    name: ['quantity', 'tradeQuantity', 'condition', 'isHidden'],
  });
  const isNoteDirty = Boolean(formState.dirtyFields.note);
  useEffect(() => onDirtyChange(isNoteDirty), [isNoteDirty, onDirtyChange]);

  const targetRow = useAppSelector((state) =>
    condition === row.condition ? undefined : findRow(selectEntry(state, pin.id), condition),
  );
  const mergedQuantity = targetRow?.quantity ?? 0;
  const isReserved = row.reservedQuantity > 0;

  const submitForm = handleSubmit((values) => {
    onDone();
    const copy = {
      ...values,
      tradeQuantity: Math.min(tradeQuantity, quantity),
      note: values.note.trim() || null,
    };
    commitWithUndo('Changes saved', (data) => planEditCopy(data, row, copy));
  });

  function removeCopy() {
    onDone();
    commitWithUndo(`Removed ${pin.name}`, () => planRemoveRow(row));
  }

  return (
    <PinSheetContent
      pin={pin}
      title="Your copy"
      footer={
        <XStack gap="$sm">
          <Button label="Remove" variant="danger" flex={1} disabled={isReserved} onPress={removeCopy} />
          <Button label="Save" flex={2} onPress={() => void submitForm()} />
        </XStack>
      }
    >
      {isReserved && (
        <Notice
          message={`${formatCount(row.reservedQuantity, 'pin is', 'pins are')} held for an order or a trade.`}
        />
      )}
      <Stepper
        label="Quantity"
        value={quantity}
        min={Math.max(1, row.reservedQuantity)}
        max={LIMITS.ownedQuantity}
        onChange={(value) => setValue('quantity', value)}
      />
      <Stepper
        label="For trade"
        value={Math.min(tradeQuantity, quantity)}
        min={0}
        max={quantity}
        onChange={(value) => setValue('tradeQuantity', value)}
      />
      {tradeQuantity > quantity && (
        <Notice tone="warning" message={`Only ${quantity} will stay for trade.`} />
      )}
      <ListingClampNotice row={row} remainingQuantity={condition === row.condition ? quantity : 0} />
      {!isReserved && (
        <ChoiceChips
          label="Condition"
          choices={listChoices(CONDITION_LABELS)}
          value={condition}
          onChange={(value) => setValue('condition', value)}
        />
      )}
      {mergedQuantity > 0 && (
        <Notice message={`Joins the ${mergedQuantity} that you own in this condition.`} />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint="Only you can see this."
        placeholder="Where you found it, who you traded with…"
        multiline
        maxLength={LIMITS.ownedNoteLength}
        rules={{
          validate: (note) =>
            (getMovedNote(targetRow, note.trim()) ?? '').length <= LIMITS.ownedNoteLength ||
            `Together with the other copy’s note, this is over ${LIMITS.ownedNoteLength} characters.`,
        }}
      />
      <SwitchRow
        label="Hide from my shared collection"
        caption="It still shows on a public board, for trade or in a listing."
        value={isHidden}
        onChange={(value) => setValue('isHidden', value)}
      />
    </PinSheetContent>
  );
}
