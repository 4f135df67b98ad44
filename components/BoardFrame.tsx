// A board's background inside its frame.
import type { ViewProps } from 'tamagui';
import type { BoardBackground } from '../api/generated';
import { BOARD_COLORS } from '../constants/theme';
import { BoardSurface } from './BoardSurface';

const FRAME_WIDTH = 5;

export function BoardFrame({ background, ...viewProps }: ViewProps & { background: BoardBackground }) {
  return (
    <BoardSurface
      material={background}
      padding="$md"
      borderRadius="$card"
      borderWidth={FRAME_WIDTH}
      borderColor={BOARD_COLORS[background].detail}
      {...viewProps}
    />
  );
}
