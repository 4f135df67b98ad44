// The sets that are at least half owned, fewest missing pins first.
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { selectAlmostCompleteSetIds } from '../../store/collection/setProgress';
import { useAppSelector } from '../../store/hooks';
import { CachedSetCard } from '../../views/discover/GroupCard';

export function AlmostCompleteScreen({ navigation }: ScreenProps<'AlmostComplete'>) {
  return (
    <Screen>
      <StackHeader title="Almost complete" />
      <List
        data={useAppSelector(selectAlmostCompleteSetIds)}
        keyExtractor={(setId) => setId}
        empty={
          <EmptyState
            icon="trophy-outline"
            pin="swirl"
            title="No set is close yet"
            message="A set appears here once you own half of it."
          >
            <Button label="Browse sets" variant="secondary" onPress={() => navigation.navigate('Browse')} />
          </EmptyState>
        }
        renderItem={(setId) => <CachedSetCard setId={setId} />}
      />
    </Screen>
  );
}
