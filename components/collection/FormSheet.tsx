// A sheet whose form holds typed text: closing it with unsaved text asks first.
import { useState, type ReactNode } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet } from '../Sheet';

export interface SheetFormProps {
  onDirtyChange: (isDirty: boolean) => void;
  /** Closes the sheet without asking. */
  onDone: () => void;
}

interface FormSheetProps {
  isOpen: boolean;
  onClose: () => void;
  renderForm: (formProps: SheetFormProps) => ReactNode;
}

export function FormSheet({ isOpen, onClose, renderForm }: FormSheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  const confirmation = useDisclosure();
  return (
    <>
      <Sheet isOpen={isOpen} onClose={isDirty ? confirmation.open : onClose}>
        {renderForm({ onDirtyChange: setIsDirty, onDone: onClose })}
      </Sheet>
      <ConfirmSheet
        {...confirmation.sheetProps}
        title="Discard your changes?"
        message="What you typed hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
      />
    </>
  );
}
