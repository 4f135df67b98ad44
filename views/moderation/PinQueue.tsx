// The pins and photos that collectors have suggested.
import { useNavigation } from '@react-navigation/native';
import { usePendingSuggestionPagesInfiniteQuery } from '../../api/moderationPages';
import { PagedList } from '../../components/PagedList';
import { useServices } from '../../hooks/useServices';
import { shortenName } from '../../utils/collectorLabels';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { EmptyQueueState } from './EmptyQueueState';
import { SuggestionRow } from './SuggestionRow';

export function PinQueue() {
  const navigation = useNavigation();
  const { now } = useServices();
  return (
    <PagedList
      query={usePendingSuggestionPagesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
      empty={<EmptyQueueState message="No suggested pins are waiting." />}
      renderItem={(suggestion) => (
        <SuggestionRow
          suggestion={suggestion}
          caption={joinDetails(
            shortenName(suggestion.collector.displayName),
            formatTimeAgo(suggestion.createdAt, now()),
          )}
          onPress={() => navigation.navigate('ReviewSuggestion', { suggestion })}
        />
      )}
    />
  );
}
