// A board in a two-column grid: its first pins on its background, its name, visibility and size.
import { View, XStack } from 'tamagui';
import type { Board } from '../api/generated';
import { BOARD_COLORS, MAX_CONTROL_FONT_SCALE } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { formatBoardCaption } from '../utils/collectionLabels';
import { BoardSurface } from './BoardSurface';
import { Icon } from './Icon';
import { PinImage, type PinPicture } from './PinImage';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BoardCardProps {
  board: Pick<Board, 'name' | 'isPublic' | 'background'>;
  pinCount: number;
  previewPins: readonly PinPicture[];
  caption?: string;
  onPress: () => void;
}

/** Pins on a real board never sit quite straight. */
const PIN_ROTATIONS = ['-6deg', '4deg', '3deg', '-4deg'];
export const BOARD_PREVIEW_PIN_COUNT = PIN_ROTATIONS.length;

interface BoardCaptionProps {
  isPublic: boolean;
  text: string;
  numberOfLines?: number;
}

export function BoardCaption({ isPublic, text, numberOfLines }: BoardCaptionProps) {
  return (
    <XStack alignItems="center" gap="$xs">
      <Icon name={isPublic ? 'earth' : 'lock-closed'} size="tiny" color="$textSecondary" />
      <Text
        variant="caption"
        secondary
        flexShrink={1}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {text}
      </Text>
    </XStack>
  );
}

export function BoardCard({
  board,
  pinCount,
  previewPins,
  caption = formatBoardCaption(board, pinCount),
  onPress,
}: BoardCardProps) {
  return (
    <Touchable
      label={`${board.name}, ${caption}`}
      onPress={onPress}
      paddingHorizontal="$xxs"
      paddingBottom="$lg"
    >
      <BoardSurface
        material={board.background}
        aspectRatio={1}
        flexDirection="row"
        flexWrap="wrap"
        padding="$sm"
        borderRadius="$card"
      >
        {PIN_ROTATIONS.map((rotation, index) => {
          const pin = previewPins[index];
          return (
            <View key={rotation} width="50%" height="50%" padding={pin ? '$xs' : '$md'}>
              {pin ? (
                <PinImage pin={pin} isBare rotate={rotation} />
              ) : (
                <View
                  flex={1}
                  borderRadius="$pill"
                  borderWidth={1.5}
                  borderStyle="dashed"
                  borderColor={BOARD_COLORS[board.background].detail}
                />
              )}
            </View>
          );
        })}
      </BoardSurface>
      <Text
        weight="semibold"
        numberOfLines={2}
        marginTop="$sm"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {board.name}
      </Text>
      <BoardCaption isPublic={board.isPublic} text={caption} numberOfLines={useIsLargeText() ? 2 : 1} />
    </Touchable>
  );
}
