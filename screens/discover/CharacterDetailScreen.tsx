// One character: progress and every pin that shows them.
import { useGetCharacterQuery } from '../../api/generated';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { CatalogGrid } from '../../views/discover/CatalogGrid';
import { EmptyGroupState } from '../../views/discover/EmptyGroupState';
import { GroupHeader, GroupSkeleton } from '../../views/discover/GroupHeader';

export function CharacterDetailScreen({ route }: ScreenProps<'CharacterDetail'>) {
  const { characterId } = route.params;
  return (
    <Screen>
      <StackHeader />
      <QueryView
        query={useGetCharacterQuery({ characterId })}
        subject="character"
        skeleton={<GroupSkeleton />}
      >
        {(character) => (
          <CatalogGrid
            title="Pins"
            args={{ characterId }}
            header={<GroupHeader group={character} overline="Character" />}
            empty={<EmptyGroupState />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
