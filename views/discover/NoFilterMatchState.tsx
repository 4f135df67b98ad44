// Shown where the catalog's filters together exclude every pin.
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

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
