// Shown where the chosen filters together exclude every pin.
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NoFilterMatchState({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      icon="funnel-outline"
      pin="owl"
      material="green"
      title="No pins match"
      message="Try removing a filter or two."
    >
      <Button label="Clear filters" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
