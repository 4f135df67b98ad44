// A public board, as anyone sees it.
import { ALWAYS_REFETCH } from '../../api/cache';
import { getErrorCode } from '../../api/errors';
import { useGetPublicBoardQuery } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ShareLinkButton } from '../../components/ShareLinkButton';
import { GridSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { PublicBoardContent } from '../../views/community/PublicBoardContent';

export function PublicBoardScreen({ route, navigation }: ScreenProps<'PublicBoard'>) {
  const { boardId } = route.params;
  const accountId = useAppSelector(selectAccountId);
  const query = useGetPublicBoardQuery({ boardId }, ALWAYS_REFETCH);
  // A board that has become private does not stay on screen from the cache.
  const board = getErrorCode(query.error) === 'not_found' ? undefined : query.currentData;
  return (
    <Screen>
      <StackHeader>
        {board && <ShareLinkButton directory="boards" id={boardId} title={board.name} />}
        {board?.owner.id === accountId && (
          <IconButton
            icon="create-outline"
            label="Edit board"
            onPress={() => navigation.replace('Board', { boardId })}
          />
        )}
      </StackHeader>
      <QueryView query={{ ...query, currentData: board }} subject="board" skeleton={<GridSkeleton />}>
        {(loaded) => <PublicBoardContent board={loaded} />}
      </QueryView>
    </Screen>
  );
}
