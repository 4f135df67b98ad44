// The Discover tab: new releases, sets to finish and the whole catalog, or the pins that match the filters.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { NoFilterMatchState } from '../../components/NoFilterMatchState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { AlmostComplete } from '../../views/discover/AlmostComplete';
import { BrowseShortcuts } from '../../views/discover/BrowseShortcuts';
import { CatalogFilterBar } from '../../views/discover/CatalogFilterBar';
import { createFilterArgs, hasFilters, type CatalogFilters } from '../../views/discover/catalogFilters';
import { CatalogGrid } from '../../views/discover/CatalogGrid';
import { NewReleases } from '../../views/discover/NewReleases';
import { SearchLauncher } from '../../views/discover/SearchLauncher';

export function DiscoverScreen() {
  const navigation = useNavigation();
  const [filters, setFilters] = useState<CatalogFilters>({});
  const args = createFilterArgs(filters);
  return (
    <Screen>
      <TabHeader title="Discover">
        <IconButton
          icon="map-outline"
          label="Trading spots"
          onPress={() => navigation.navigate('TradingMap')}
        />
      </TabHeader>
      <SearchLauncher />
      <CatalogFilterBar filters={filters} onChange={setFilters} />
      {hasFilters(filters) ? (
        <CatalogGrid
          key={JSON.stringify(args)}
          title="Matching pins"
          args={args}
          empty={<NoFilterMatchState onClear={() => setFilters({})} />}
        />
      ) : (
        <CatalogGrid
          title="All pins"
          args={args}
          header={
            <>
              <NewReleases />
              <AlmostComplete />
            </>
          }
          shortcuts={<BrowseShortcuts />}
          empty={
            <EmptyState
              icon="hourglass-outline"
              title="The catalog is on its way"
              message="Pull down to check again."
            />
          }
        />
      )}
    </Screen>
  );
}
