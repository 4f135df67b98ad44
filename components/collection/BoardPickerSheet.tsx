// Picks the board to add pins to. Typed text that names no board becomes a row that creates it.
import { LIMITS } from '../../api/generatedLimits';
import { useToast } from '../../hooks/useToast';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { createBoard, DEFAULT_BOARD_FIELDS } from '../../store/collection/boardActions';
import { canFitOnBoard, planAddToBoard } from '../../store/collection/boardPlans';
import { selectBoardCoverPin, selectBoardPinCount, selectBoards } from '../../store/collection/selectors';
import type { Board } from '../../store/collection/types';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { formatBoardCaption } from '../../utils/collectionLabels';
import { formatCount } from '../../utils/format';
import { createTextMatcher, normalizeSearchText } from '../../utils/searchText';
import { BoardSurface } from '../BoardSurface';
import { List } from '../List';
import { ListRow } from '../ListRow';
import { PinImage } from '../PinImage';
import { SearchSheet } from '../SearchSheet';
import { Text } from '../Text';

function BoardRow({ board, onPress }: { board: Board; onPress: () => void }) {
  const coverPin = useAppSelector((state) => selectBoardCoverPin(state, board.id));
  const pinCount = useAppSelector((state) => selectBoardPinCount(state, board.id));
  return (
    <ListRow
      label={board.name}
      caption={formatBoardCaption(board, pinCount)}
      onPress={onPress}
      trailing={null}
      leading={
        <BoardSurface
          material={board.background}
          width="$thumbnail"
          height="$thumbnail"
          padding="$sm"
          borderRadius="$field"
        >
          {coverPin && <PinImage pin={coverPin} isBare />}
        </BoardSurface>
      }
    />
  );
}

function BoardResults({ query, onPick }: { query: string; onPick: (board: Board) => void }) {
  const dispatch = useAppDispatch();
  const boards = useAppSelector(selectBoards);
  const matchesQuery = createTextMatcher(query);
  const name = query.slice(0, LIMITS.boardNameLength);
  const isNameTaken = boards.some((board) => normalizeSearchText(board.name) === normalizeSearchText(name));
  const canCreate = name !== '' && !isNameTaken && boards.length < LIMITS.boardCount;
  return (
    <List
      data={boards.filter((board) => matchesQuery(normalizeSearchText(board.name)))}
      keyExtractor={(board) => board.id}
      renderItem={(board) => <BoardRow board={board} onPress={() => onPick(board)} />}
      header={
        canCreate && (
          <ListRow
            icon="add"
            label={`Create “${name}”`}
            caption="A new private board"
            paddingHorizontal="$lg"
            trailing={null}
            onPress={() => onPick(dispatch(createBoard({ ...DEFAULT_BOARD_FIELDS, name })))}
          />
        )
      }
      empty={
        !canCreate && (
          <Text secondary centered padding="$xl">
            {query ? 'No board has that name.' : 'Type a name to make your first board.'}
          </Text>
        )
      }
    />
  );
}

interface BoardPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  pinIds: readonly string[];
  onAdded?: () => void;
}

export function BoardPickerSheet({ isOpen, onClose, pinIds, onAdded }: BoardPickerSheetProps) {
  const store = useAppStore();
  const { showToast } = useToast();
  const commitWithUndo = useUndoableEdit();

  function addToBoard(board: Board) {
    onClose();
    if (!canFitOnBoard(store.getState().collection.current, board, pinIds)) {
      return showToast({
        isError: true,
        message: `Not enough room: a board holds ${LIMITS.boardPinCount} pins.`,
      });
    }
    const newCount = pinIds.filter((pinId) => !board.pinIds.includes(pinId)).length;
    const message =
      newCount > 0 ? `Added ${formatCount(newCount, 'pin')} to ${board.name}` : `Already on ${board.name}`;
    commitWithUndo(message, (data) => planAddToBoard(data, board, pinIds));
    onAdded?.();
  }

  return (
    <SearchSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add to board"
      searchLabel="Find or create a board"
      renderResults={(query) => <BoardResults query={query} onPick={addToBoard} />}
    />
  );
}
