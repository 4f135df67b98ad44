// Shown for a moderation queue with nothing waiting.
import { EmptyState } from '../../components/EmptyState';

export function EmptyQueueState({ message }: { message: string }) {
  return <EmptyState icon="checkmark" pin="owl" material="green" title="All clear" message={message} />;
}
