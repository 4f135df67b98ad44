// A public board in a grid. It opens the board.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { PublicBoardSummary } from '../../api/generated';
import { BoardCard } from '../../components/BoardCard';
import { formatCount, joinDetails } from '../../utils/format';

export function PublicBoardCard({
  board,
  hasOwner = false,
}: {
  board: PublicBoardSummary;
  hasOwner?: boolean;
}) {
  const navigation = useNavigation();
  return (
    <BoardCard
      board={{ ...board, isPublic: true }}
      pinCount={board.pinCount}
      previewPins={board.pins}
      caption={
        hasOwner ? joinDetails(formatCount(board.pinCount, 'pin'), board.owner.displayName) : undefined
      }
      onPress={() => navigation.dispatch(StackActions.push('PublicBoard', { boardId: board.id }))}
    />
  );
}
