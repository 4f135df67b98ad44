// What a screen or list shows in place of content: a picture, one sentence and what to do next.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, YStack } from 'tamagui';
import { ILLUSTRATIONS, type IllustrationName } from '../constants/illustrations';
import { BOARD_COLORS, ICON_SIZE, type BoardMaterial } from '../constants/theme';
import { BoardSurface } from './BoardSurface';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  title: string;
  message: string;
  /** Drawn in the empty slot beside the pin. */
  icon?: IconName;
  pin?: IllustrationName;
  material?: BoardMaterial;
  /** The buttons. */
  children?: ReactNode;
}

const REGULAR_LAYOUT = {
  boardWidth: 190,
  boardHeight: 140,
  slotSize: 70,
  gap: '$xl',
  padding: '$xxl',
} as const;
/** Keeps the buttons in view on a short screen and with large text. */
const COMPACT_LAYOUT = {
  boardWidth: 136,
  boardHeight: 88,
  slotSize: 50,
  gap: '$lg',
  padding: '$lg',
} as const;
const MIN_REGULAR_HEIGHT = 720;
const MAX_TEXT_WIDTH = 300;

export function EmptyState({
  title,
  message,
  icon = 'add',
  pin = 'fox',
  material = 'cork',
  children,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const { boardWidth, boardHeight, slotSize, gap, padding } =
    height / fontScale < MIN_REGULAR_HEIGHT ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const slotColor = BOARD_COLORS[material].text;
  return (
    <YStack alignItems="center" gap={gap} padding={padding}>
      <BoardSurface
        aria-hidden
        material={material}
        width={boardWidth}
        height={boardHeight}
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="$md"
        borderRadius="$sheet"
        rotate="-3deg"
      >
        <View
          width={slotSize}
          height={slotSize}
          alignItems="center"
          justifyContent="center"
          borderRadius="$pill"
          borderWidth={1.5}
          borderStyle="dashed"
          borderColor={slotColor}
        >
          <Ionicons name={icon} size={ICON_SIZE.large} color={slotColor} />
        </View>
        <Image
          source={ILLUSTRATIONS[pin]}
          style={{ width: slotSize, height: slotSize, transform: [{ rotate: '10deg' }] }}
        />
      </BoardSurface>
      <YStack gap="$xs" maxWidth={MAX_TEXT_WIDTH * fontScale}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        <Text secondary centered>
          {message}
        </Text>
      </YStack>
      {children && (
        <YStack alignSelf="stretch" gap={10}>
          {children}
        </YStack>
      )}
    </YStack>
  );
}
