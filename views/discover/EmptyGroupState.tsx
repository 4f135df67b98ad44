// Shown for a set, series or character whose pins are not in the catalog.
import { EmptyState } from '../../components/EmptyState';

export function EmptyGroupState() {
  return (
    <EmptyState
      icon="hourglass-outline"
      title="No pins here yet"
      message="They’ll appear as soon as they’re in the catalog."
    />
  );
}
