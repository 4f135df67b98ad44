// Says, before a pin is added, that it will stay private and why.
import { useGetSharingSettingsQuery } from '../../api/generated';
import { selectBoards } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { BoardCaption } from '../BoardCard';

export function AdditionPrivacyHint({ boardIds }: { boardIds: readonly string[] }) {
  const settings = useGetSharingSettingsQuery().currentData;
  const boards = useAppSelector(selectBoards).filter((board) => boardIds.includes(board.id));
  if (!settings || boards.some((board) => board.isPublic)) return null;
  if (settings.isCollectionShared && boards.length === 0) return null;
  const reason = boards.length > 0 ? 'It goes on a private board' : 'Your collection is private';
  return (
    <BoardCaption
      isPublic={false}
      text={`${reason}, so followers won’t see this. A public board shares it.`}
    />
  );
}
