// The pins that the collector's sets still lack, by set. It can switch to every set in the catalog.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useSetPagesInfiniteQuery } from '../../api/catalogPages';
import type { PinSet } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { PinStack } from '../../components/PinStack';
import { ScrollRow } from '../../components/ScrollRow';
import { SPACE } from '../../constants/theme';
import { selectSetOverview } from '../../store/collection/setProgress';
import { selectOwnedCount } from '../../store/collection/totals';
import { useAppSelector } from '../../store/hooks';
import { listChoices } from '../../utils/collectionLabels';
import { formatNumber } from '../../utils/format';
import { BrowseCatalogButton } from './emptyStates';
import { MissingSet } from './MissingSet';
import { useCollectionRefresh } from './useCollectionRefresh';

type SetScope = 'started' | 'almostComplete' | 'all';

const SCOPE_CHOICES = listChoices<SetScope>({
  started: 'My sets',
  almostComplete: 'Almost complete',
  all: 'All sets',
});

function CatalogSetRow({ set }: { set: PinSet }) {
  const navigation = useNavigation();
  const missingCount = set.pinCount - useAppSelector((state) => selectOwnedCount(state, set.id));
  return (
    <ListRow
      label={set.name}
      caption={
        missingCount > 0
          ? `${formatNumber(missingCount)} of ${formatNumber(set.pinCount)} missing`
          : 'Complete'
      }
      leading={<PinStack pins={set.previewPins} />}
      onPress={() => navigation.navigate('SetDetail', { setId: set.id })}
    />
  );
}

function AllSets({ header }: { header: ReactNode }) {
  return (
    <PagedList
      query={useSetPagesInfiniteQuery({})}
      header={header}
      renderItem={(set) => <CatalogSetRow set={set} />}
      empty={
        <EmptyState
          icon="albums-outline"
          title="No sets yet"
          message="Sets appear here once the catalog has some."
        />
      }
    />
  );
}

export function MissingSegment() {
  const [scope, setScope] = useState<SetScope>('started');
  const setIds = useAppSelector(
    (state) =>
      selectSetOverview(state)[scope === 'almostComplete' ? 'almostCompleteSetIds' : 'startedSetIds'],
  );
  const refreshCollection = useCollectionRefresh();
  const header = (
    <ScrollRow
      role="radiogroup"
      aria-label="Sets to show"
      contentContainerStyle={{ paddingBottom: SPACE.md }}
    >
      {SCOPE_CHOICES.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === scope}
          onPress={() => setScope(value)}
        />
      ))}
    </ScrollRow>
  );

  if (scope === 'all') return <AllSets header={header} />;
  return (
    <List
      data={setIds}
      keyExtractor={(setId) => setId}
      renderItem={(setId) => <MissingSet setId={setId} />}
      onRefresh={refreshCollection}
      header={header}
      empty={
        <EmptyState
          icon="help"
          pin="popcorn"
          material="green"
          title={scope === 'started' ? 'No gaps to fill' : 'No set is close yet'}
          message={
            scope === 'started'
              ? 'Add a pin from a set, and the rest of that set shows up here.'
              : 'Sets show up here once you own half of their pins.'
          }
        >
          <BrowseCatalogButton />
        </EmptyState>
      }
    />
  );
}
