// A grid of cached pins, which can be in selection mode.
import { useCallback, type ComponentProps } from 'react';
import { List, type ListProps } from '../../components/List';
import { usePinColumnCount } from '../../hooks/usePinColumnCount';
import { CollectionTile } from './CollectionTile';
import type { PinSelection } from './useSelection';

interface PinGridProps extends Pick<ListProps<string>, 'header' | 'empty' | 'onRefresh'> {
  pinIds: readonly string[];
  selection: PinSelection;
  captionKind?: ComponentProps<typeof CollectionTile>['captionKind'];
}

export function PinGrid({
  pinIds,
  selection: { selectedIds, togglePin },
  captionKind,
  ...listProps
}: PinGridProps) {
  const columnCount = usePinColumnCount();
  const renderTile = useCallback(
    (pinId: string) => (
      <CollectionTile
        pinId={pinId}
        captionKind={captionKind}
        isSelected={selectedIds?.has(pinId)}
        onToggle={togglePin}
      />
    ),
    [captionKind, selectedIds, togglePin],
  );
  return (
    <List
      data={pinIds}
      numColumns={columnCount}
      keyExtractor={(pinId) => pinId}
      renderItem={renderTile}
      {...listProps}
    />
  );
}
