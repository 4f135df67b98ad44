// One set, with the pins that the collector lacks greyed out. A started set opens offline.
import { NotFoundState } from '../../components/ErrorState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ShareLinkButton } from '../../components/ShareLinkButton';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { GroupSkeleton } from '../../views/discover/GroupHeader';
import { SetContent } from '../../views/discover/SetContent';
import { useSetPins } from '../../views/discover/useSetPins';

export function SetDetailScreen({ route }: ScreenProps<'SetDetail'>) {
  const query = useSetPins(route.params.setId);
  const set = query.currentData?.[0]?.set;
  return (
    <Screen>
      <StackHeader>{set && <ShareLinkButton directory="sets" id={set.id} title={set.name} />}</StackHeader>
      <QueryView query={query} subject="set" skeleton={<GroupSkeleton />}>
        {(pins) =>
          pins[0]?.set ? (
            <SetContent set={pins[0].set} pins={pins} onRefresh={query.refetch} />
          ) : (
            <NotFoundState subject="set" />
          )
        }
      </QueryView>
    </Screen>
  );
}
