// The pins that are ticked in a grid. `selectedIds` is null while the grid is not in selection mode.
import { useCallback, useState } from 'react';

export function useSelection(initialIds: ReadonlySet<string> | null = null) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const togglePin = useCallback(
    (pinId: string) =>
      setSelectedIds((currentIds) => {
        const nextIds = new Set(currentIds);
        if (!nextIds.delete(pinId)) nextIds.add(pinId);
        return nextIds;
      }),
    [],
  );
  return { selectedIds, setSelectedIds, togglePin };
}

export type PinSelection = ReturnType<typeof useSelection>;
