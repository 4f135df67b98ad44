// Catalog search as you type, across pins, sets, series, characters and catalog numbers.
import { useState } from 'react';
import { Button } from '../../components/Button';
import { NoFilterMatchState } from '../../components/NoFilterMatchState';
import { CatalogPinTile } from '../../components/CatalogPinTile';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { StackHeader } from '../../components/StackHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOpenPin } from '../../hooks/useOpenPin';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { recordSearch } from '../../store/preferences';
import { CatalogFilterBar } from '../../views/discover/CatalogFilterBar';
import { createFilterArgs, hasFilters, type CatalogFilters } from '../../views/discover/catalogFilters';
import { CatalogGrid } from '../../views/discover/CatalogGrid';
import { MatchingGroups } from '../../views/discover/MatchingGroups';
import { SearchSuggestions } from '../../views/discover/SearchSuggestions';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>) {
  const dispatch = useAppDispatch();
  const requireAccount = useRequireAccount();
  const openPin = useOpenPin();
  const [text, setText] = useState(route.params?.query ?? '');
  const [filters, setFilters] = useState<CatalogFilters>({});
  const query = useDebouncedValue(text.trim());
  const isFiltered = hasFilters(filters);

  /** A search is worth remembering once it is submitted or leads somewhere. */
  function rememberSearch() {
    if (text.trim()) dispatch(recordSearch(text.trim()));
  }

  const noMatchState = (
    <EmptyState
      icon="search"
      pin="owl"
      material="green"
      title="No pins found"
      message={`Nothing matches “${query}”. Try fewer words, or scan the pin.`}
    >
      <Button label="Scan the pin" icon="scan" onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })} />
      <Button
        label="Suggest this pin"
        variant="secondary"
        onPress={() => requireAccount(() => navigation.navigate('SuggestPin', { name: query }))}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <StackHeader
        title={
          <SearchField
            label="Search the catalog"
            autoFocus
            value={text}
            onChangeText={setText}
            onSubmitEditing={rememberSearch}
          />
        }
      />
      <CatalogFilterBar filters={filters} onChange={setFilters} />
      {query || isFiltered ? (
        <CatalogGrid
          title="Pins"
          args={{ ...createFilterArgs(filters), query: query || undefined }}
          header={!isFiltered && <MatchingGroups query={query} onOpen={rememberSearch} />}
          empty={isFiltered ? <NoFilterMatchState onClear={() => setFilters({})} /> : noMatchState}
          renderPin={(pin) => (
            <CatalogPinTile
              pin={pin}
              onPress={() => {
                rememberSearch();
                openPin(pin);
              }}
            />
          )}
        />
      ) : (
        <SearchSuggestions onSelect={setText} />
      )}
    </Screen>
  );
}
