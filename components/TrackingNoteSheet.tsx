// Marks a parcel as sent, or changes its tracking note.
import { useEffect, useState } from 'react';
import { LIMITS } from '../api/generatedLimits';
import { shortenName } from '../utils/collectorLabels';
import { FormSheet, type SheetFormProps } from './collection/FormSheet';
import { ErrorNotice } from './Notice';
import { SheetContent } from './SheetContent';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';

interface ShipmentProps {
  recipientName: string;
  isSent: boolean;
  savedNote: string | null;
  sendRequest: (trackingNote: string) => Promise<{ error?: unknown }>;
}

function TrackingNoteForm({
  recipientName,
  isSent,
  savedNote,
  sendRequest,
  onDirtyChange,
  onDone,
}: SheetFormProps & ShipmentProps) {
  const [trackingNote, setTrackingNote] = useState(savedNote ?? '');
  const [request, setRequest] = useState<{ isLoading?: boolean; error?: unknown }>({});
  useEffect(
    () => onDirtyChange(trackingNote !== (savedNote ?? '')),
    [trackingNote, savedNote, onDirtyChange],
  );

  async function submitShipment() {
    setRequest({ isLoading: true });
    const { error } = await sendRequest(trackingNote);
    setRequest({ error });
    if (!error) onDone();
  }

  return (
    <SheetContent
      title={isSent ? 'Edit tracking note' : `Ship to ${shortenName(recipientName)}`}
      footer={
        <>
          <ErrorNotice error={request.error} />
          <SubmitButton
            label={isSent ? 'Save note' : 'Confirm shipment'}
            isLoading={request.isLoading}
            onPress={() => void submitShipment()}
          />
        </>
      }
    >
      <TextField
        label="Tracking note (optional)"
        hint={`${shortenName(recipientName)} sees this.`}
        placeholder="Carrier and number"
        autoCorrect={false}
        maxLength={LIMITS.trackingNoteLength}
        value={trackingNote}
        onChangeText={setTrackingNote}
      />
    </SheetContent>
  );
}

export function TrackingNoteSheet({
  isOpen,
  onClose,
  ...shipment
}: ShipmentProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      renderForm={(formProps) => <TrackingNoteForm {...shipment} {...formProps} />}
    />
  );
}
