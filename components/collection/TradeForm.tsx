// Chooses how many of a pin's copies are for trade, in each condition that the collector owns.
import { useState } from 'react';
import { usePinActions } from '../../hooks/usePinActions';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { combinePlans } from '../../store/collection/commitEdits';
import { planSetTradeQuantity } from '../../store/collection/pinPlans';
import { selectOwnedRows } from '../../store/collection/selectors';
import type { Condition, OwnedRow, Pin } from '../../store/collection/types';
import { useAppSelector } from '../../store/hooks';
import { CONDITION_LABELS } from '../../utils/collectionLabels';
import { formatCount } from '../../utils/format';
import { Button } from '../Button';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { PinSheetContent } from './PinSheetContent';

export function TradeForm({ pin, onDone }: { pin: Pin; onDone: () => void }) {
  const { openAddToCollection, openMarkForTrade } = usePinActions();
  const commitWithUndo = useUndoableEdit();
  const rows = useAppSelector((state) => selectOwnedRows(state, pin.id));
  const [chosenQuantities, setChosenQuantities] = useState<Partial<Record<Condition, number>>>({});

  if (rows.length === 0) {
    const addFirst = () => openAddToCollection(pin, { onAdded: () => openMarkForTrade(pin) });
    return (
      <PinSheetContent
        pin={pin}
        title="Mark for trade"
        footer={<Button label="Add to collection" icon="add" onPress={addFirst} />}
      >
        <Text secondary>You can offer pins that you own. Add this one to your collection first.</Text>
      </PinSheetContent>
    );
  }

  const isOffered = rows.some((row) => row.tradeQuantity > 0);
  const getQuantity = (row: OwnedRow) => {
    const initialQuantity = !isOffered && row === rows[0] ? 1 : row.tradeQuantity;
    return Math.min(chosenQuantities[row.condition] ?? initialQuantity, row.quantity);
  };
  const total = rows.reduce((sum, row) => sum + getQuantity(row), 0);

  function saveQuantities() {
    onDone();
    const message = total > 0 ? `${formatCount(total, 'pin')} marked for trade` : 'No longer for trade';
    commitWithUndo(message, () =>
      combinePlans(rows.map((row) => planSetTradeQuantity(row, getQuantity(row)))),
    );
  }

  return (
    <PinSheetContent
      pin={pin}
      title="Mark for trade"
      footer={
        <Button
          label={total > 0 || !isOffered ? `Offer ${formatCount(total, 'pin')}` : 'Stop trading'}
          disabled={total === 0 && !isOffered}
          onPress={saveQuantities}
        />
      }
    >
      {rows.map((row) => (
        <Stepper
          key={row.condition}
          label={`${CONDITION_LABELS[row.condition]} (you own ${row.quantity})`}
          value={getQuantity(row)}
          min={0}
          max={row.quantity}
          onChange={(quantity) => setChosenQuantities({ ...chosenQuantities, [row.condition]: quantity })}
        />
      ))}
      <Text variant="caption" secondary>
        Other collectors can see the pins that you offer for trade.
      </Text>
    </PinSheetContent>
  );
}
