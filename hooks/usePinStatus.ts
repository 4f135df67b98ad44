// Whether I own or wish for a pin. The component renders again only when this pin's status changes.
import { shallowEqual } from 'react-redux';
import { selectPinStatus, type PinStatus } from '../store/collection/selectors';
import { useAppSelector } from '../store/hooks';

export function usePinStatus(pinId: string): PinStatus {
  return useAppSelector((state) => selectPinStatus(state, pinId), shallowEqual);
}
