// Marks a sale as shipped, or changes its tracking note.
import { useState } from 'react';
import { useShipOrderMutation, type Order } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { TextField } from '../../components/TextField';
import { SubmitButton } from './SubmitButton';

function ShipOrderForm({ order, onDone }: { order: Order; onDone: () => void }) {
  const [trackingNote, setTrackingNote] = useState(order.trackingNote ?? '');
  const [shipOrder, { isLoading, error }] = useShipOrderMutation();
  const isShipped = order.status === 'shipped';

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
  isOpen,
  onClose,
}: {
  order: Order;
  isOpen: boolean;
  onClose: () => void;
}) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <ShipOrderForm order={order} onDone={onClose} />
    </Sheet>
  );
}
