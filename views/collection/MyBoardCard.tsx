// One of the collector's own boards as a card that opens it.
import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { BOARD_PREVIEW_PIN_COUNT, BoardCard } from '../../components/BoardCard';
import { selectBoardPinCount, selectBoardPins } from '../../store/collection/selectors';
import type { Board } from '../../store/collection/types';
import { useAppSelector } from '../../store/hooks';

export function MyBoardCard({ board }: { board: Board }) {
  const navigation = useNavigation();
  const pinCount = useAppSelector((state) => selectBoardPinCount(state, board.id));
  const previewPins = useAppSelector(
    (state) => selectBoardPins(state, board.id, BOARD_PREVIEW_PIN_COUNT),
    shallowEqual,
  );
  return (
    <BoardCard
      board={board}
      pinCount={pinCount}
      previewPins={previewPins}
      onPress={() => navigation.navigate('Board', { boardId: board.id })}
    />
  );
}
