// The corner badge that says whether the collector owns a pin or wishes for it.
import type { PinStatus } from '../store/collection/selectors';
import { Badge } from './Badge';

/** The same in words, for screen readers and captions. */
export function describePinStatus({ ownedQuantity, wishPriority }: PinStatus): string | undefined {
  if (ownedQuantity > 0) return ownedQuantity === 1 ? 'You own this' : `You own ${ownedQuantity}`;
  if (wishPriority) return wishPriority === 'grail' ? 'Your grail' : 'On your wishlist';
  return undefined;
}

export function PinStatusBadge({ status }: { status: PinStatus }) {
  if (status.ownedQuantity > 0) return <Badge tone="success" icon="checkmark" />;
  return status.wishPriority ? <Badge tone="warning" icon="star" /> : null;
}
