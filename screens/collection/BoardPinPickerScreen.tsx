// Chooses the pins to add to a board or to take off it.
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { selectBoard } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { BoardPinPicker } from '../../views/collection/BoardPinPicker';
import { BoardUnavailable } from '../../views/collection/BoardUnavailable';

export function BoardPinPickerScreen({ route }: ScreenProps<'BoardPinPicker'>) {
  const { boardId, mode } = route.params;
  const board = useAppSelector((state) => selectBoard(state, boardId));
  if (!board) return <BoardUnavailable />;
  return (
    <Screen>
      <BoardPinPicker board={board} isAdding={mode !== 'remove'} />
    </Screen>
  );
}
