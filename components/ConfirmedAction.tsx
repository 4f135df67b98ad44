// A button that asks before it sends a request that cannot be undone. A failure shows as a toast.
import { useDisclosure } from '../hooks/useDisclosure';
import { useRequestToast } from '../hooks/useRequestToast';
import type { ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { SubmitButton } from './SubmitButton';

interface ConfirmedActionProps extends Omit<ButtonProps, 'onPress'> {
  question: { title: string; message: string; confirmLabel: string; isDestructive?: boolean };
  sendRequest: () => { unwrap: () => Promise<unknown> };
}

export function ConfirmedAction({ question, sendRequest, ...buttonProps }: ConfirmedActionProps) {
  const confirmation = useDisclosure();
  const reportRequest = useRequestToast();
  return (
    <>
      <SubmitButton {...buttonProps} onPress={confirmation.open} />
      <ConfirmSheet
        {...confirmation.sheetProps}
        {...question}
        cancelLabel="Not now"
        onConfirm={() => void reportRequest(sendRequest())}
      />
    </>
  );
}
