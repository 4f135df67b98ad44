// Asks before an action that cannot be undone.
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the sheet starts to close. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
}: ConfirmSheetProps) {
  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent
        title={title}
        footer={
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={confirmAction}
            />
            <Button label={cancelLabel} variant="outline" onPress={onClose} />
          </>
        }
      >
        <Text secondary>{message}</Text>
      </SheetContent>
    </Sheet>
  );
}
