// What Search shows before anything is typed: recent searches and ways to browse.
import { YStack } from 'tamagui';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences, updatePreferences } from '../../store/preferences';
import { BrowseShortcuts } from './BrowseShortcuts';

export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }) {
  const dispatch = useAppDispatch();
  const { recentSearches } = useAppSelector(selectPreferences);
  const clearSearches = () => dispatch(updatePreferences({ recentSearches: [] }));
  return (
    <ScrollBody isFullBleed>
      {recentSearches.length > 0 && (
        <YStack paddingHorizontal="$lg">
          <SectionHeader title="Recent searches" action={{ label: 'Clear', onPress: clearSearches }} />
          {recentSearches.map((query) => (
            <ListRow
              key={query}
              icon="time-outline"
              label={query}
              minHeight="$touch"
              onPress={() => onSelect(query)}
            />
          ))}
        </YStack>
      )}
      <BrowseShortcuts />
      <Text variant="caption" secondary centered paddingHorizontal="$xxl">
        Search by name, set, series, character or catalog number. Spelling doesn’t have to be perfect.
      </Text>
    </ScrollBody>
  );
}
