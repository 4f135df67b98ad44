// A button whose action needs the server, so it is disabled while the device is offline.
import { selectIsOnline } from '../store/connectivity';
import { useAppSelector } from '../store/hooks';
import { Button, type ButtonProps } from './Button';

export function SubmitButton({ disabled, ...buttonProps }: ButtonProps) {
  const isOnline = useAppSelector(selectIsOnline);
  return <Button {...buttonProps} disabled={disabled || !isOnline} />;
}
