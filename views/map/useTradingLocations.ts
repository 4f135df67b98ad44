// The trading locations, from the server or, offline, from the copy that the last visit saved.
import { useEffect, useState } from 'react';
import { useAllLocationsQuery } from '../../api/allLocations';
import type { TradingLocation } from '../../api/generated';
import { useServices } from '../../hooks/useServices';
import { defineStoredValue } from '../../store/storedValue';

const storedLocations = defineStoredValue<TradingLocation[]>('tradingLocations', 1);

export function useTradingLocations() {
  const { storage } = useServices();
  const query = useAllLocationsQuery();
  const [savedLocations] = useState(() => storedLocations.read(storage));

  useEffect(() => {
    // The saved copy outlives the session, so it leaves out the collector's own pending suggestions.
    const approved = query.data?.filter(({ status }) => status === 'approved');
    if (approved) storedLocations.write(storage, approved);
  }, [query.data, storage]);

  return { ...query, currentData: query.currentData ?? savedLocations };
}
