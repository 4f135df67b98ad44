// Marks a sale as shipped, or changes its tracking note.
import { useEffect, useState } from 'react';
import { useShipOrderMutation, type Order } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { FormSheet, type SheetFormProps } from '../../components/collection/FormSheet';
import { ErrorNotice } from '../../components/Notice';
import { SheetContent } from '../../components/SheetContent';
import { TextField } from '../../components/TextField';
import { SubmitButton } from './SubmitButton';

function ShipOrderForm({ order, onDirtyChange, onDone }: SheetFormProps & { order: Order }) {
  const savedNote = order.trackingNote ?? '';
  const [trackingNote, setTrackingNote] = useState(savedNote);
  const [shipOrder, { isLoading, error }] = useShipOrderMutation();
  const isShipped = order.status === 'shipped';
  useEffect(() => onDirtyChange(trackingNote !== savedNote), [trackingNote, savedNote, onDirtyChange]);

  async function submitShipment() {
    const result = await shipOrder({ orderId: order.id, shipment: { trackingNote } });
    if (!result.error) onDone();
  }

  return (
    <SheetContent
      title={isShipped ? 'Edit tracking note' : `Ship to ${order.buyer.displayName}`}
      footer={
        <>
          <ErrorNotice error={error} />
          <SubmitButton
            label={isShipped ? 'Save note' : 'Confirm shipment'}
            isLoading={isLoading}
            onPress={() => void submitShipment()}
          />
        </>
      }
    >
      <TextField
        label="Tracking note (optional)"
        hint="The buyer sees this with their order."
        placeholder="Carrier and tracking number"
        autoCorrect={false}
        maxLength={LIMITS.trackingNoteLength}
        value={trackingNote}
        onChangeText={setTrackingNote}
      />
    </SheetContent>
  );
}

export function ShipOrderSheet({
  order,
  ...sheetProps
}: {
  order: Order;
  isOpen: boolean;
  onClose: () => void;
}) {
  return (
    <FormSheet {...sheetProps} renderForm={(formProps) => <ShipOrderForm order={order} {...formProps} />} />
  );
}
