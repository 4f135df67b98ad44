// A whole set's pins in catalog order: from the server, or from the device's cache until the server answers.
import { useMemo } from 'react';
import { useAllSetPinsQuery } from '../../api/catalogPages';
import { compareCatalogNumbers, selectSetProgress } from '../../store/collection/setProgress';
import { useAppSelector } from '../../store/hooks';

export function useSetPins(setId: string) {
  const query = useAllSetPinsQuery({ setId });
  const cachedPins = useAppSelector((state) => selectSetProgress(state, setId)?.pins);
  const fetchedPins = useMemo(
    () => query.currentData?.slice().sort(compareCatalogNumbers),
    [query.currentData],
  );
  return { ...query, currentData: fetchedPins ?? cachedPins };
}
