// A sideways row of boards to put a new pin on, ending with "New board".
import { useState } from 'react';
import { View, YStack } from 'tamagui';
import { LIMITS } from '../../api/generatedLimits';
import { MAX_COMPACT_FONT_SCALE, SPACE } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectBoardCoverPin, selectBoardPinCount, selectBoards } from '../../store/collection/selectors';
import type { Board, Pin } from '../../store/collection/types';
import { useAppSelector } from '../../store/hooks';
import { Badge } from '../Badge';
import { BoardSurface } from '../BoardSurface';
import { FieldLabel } from '../Field';
import { Icon } from '../Icon';
import { PinImage } from '../PinImage';
import { ScrollRow } from '../ScrollRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BoardFormSheet } from './BoardFormSheet';

const TILE_SIZE = 88;
const RING_STYLE = { padding: '$xxs', borderWidth: 2.5, borderRadius: '$card' } as const;

function BoardName({ name }: { name: string }) {
  return (
    <Text
      variant="small"
      weight="semibold"
      numberOfLines={1}
      marginHorizontal="$xs"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {name}
    </Text>
  );
}

interface BoardOptionProps {
  board: Board;
  pin: Pin;
  isChosen: boolean;
  onPress: () => void;
}

function BoardOption({ board, pin, isChosen, onPress }: BoardOptionProps) {
  const coverPin = useAppSelector((state) => selectBoardCoverPin(state, board.id));
  const isFull = useAppSelector((state) => selectBoardPinCount(state, board.id) >= LIMITS.boardPinCount);
  const hasPin = board.pinIds.includes(pin.id);
  const isSelected = hasPin || (isChosen && !isFull);
  const shownPin = isSelected ? pin : coverPin;
  const remark = hasPin ? 'Already on it' : isFull && 'Full';
  return (
    <Touchable
      role="checkbox"
      label={remark ? `${board.name}, ${remark}` : board.name}
      isSelected={isSelected}
      disabled={hasPin || isFull}
      dimsWhenDisabled={false}
      onPress={onPress}
      width={TILE_SIZE}
      gap="$xxs"
    >
      <View {...RING_STYLE} borderColor={isSelected ? '$progress' : 'transparent'} opacity={remark ? 0.5 : 1}>
        <BoardSurface material={board.background} aspectRatio={1} padding="$md" borderRadius="$tile">
          {shownPin && <PinImage pin={shownPin} isBare />}
          {isSelected && (
            <View position="absolute" top="$xs" right="$xs">
              <Badge icon="checkmark" tone="success" />
            </View>
          )}
        </BoardSurface>
      </View>
      <BoardName name={board.name} />
      {remark && (
        <Text variant="small" secondary marginHorizontal="$xs" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {remark}
        </Text>
      )}
    </Touchable>
  );
}

interface BoardStripProps {
  pin: Pin;
  selectedIds: string[];
  onChange: (boardIds: string[]) => void;
}

export function BoardStrip({ pin, selectedIds, onChange }: BoardStripProps) {
  const boards = useAppSelector(selectBoards);
  const boardForm = useDisclosure();
  // The remembered boards come first, so that a choice is never out of sight.
  const [rememberedIds] = useState(selectedIds);
  const isRemembered = (board: Board) => rememberedIds.includes(board.id);
  const orderedBoards = [...boards.filter(isRemembered), ...boards.filter((board) => !isRemembered(board))];

  function toggleBoard(boardId: string) {
    onChange(
      selectedIds.includes(boardId) ? selectedIds.filter((id) => id !== boardId) : [...selectedIds, boardId],
    );
  }

  return (
    <YStack gap="$xs">
      <FieldLabel label="Boards" />
      <View marginHorizontal={-SPACE.lg}>
        <ScrollRow gap="xxs" contentContainerStyle={{ paddingHorizontal: SPACE.md }}>
          {orderedBoards.map((board) => (
            <BoardOption
              key={board.id}
              board={board}
              pin={pin}
              isChosen={selectedIds.includes(board.id)}
              onPress={() => toggleBoard(board.id)}
            />
          ))}
          <Touchable label="New board" onPress={boardForm.open} width={TILE_SIZE} gap="$xxs">
            <View {...RING_STYLE} borderColor="transparent">
              <View
                aspectRatio={1}
                alignItems="center"
                justifyContent="center"
                borderRadius="$tile"
                borderWidth={1}
                borderStyle="dashed"
                borderColor="$textSecondary"
              >
                <Icon name="add" size="large" />
              </View>
            </View>
            <BoardName name="New board" />
          </Touchable>
        </ScrollRow>
      </View>
      <BoardFormSheet {...boardForm.sheetProps} onCreated={(board) => toggleBoard(board.id)} />
    </YStack>
  );
}
