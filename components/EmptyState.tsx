// What a screen or list shows in place of content: a picture, one sentence and what to do next.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, YStack } from 'tamagui';
import { ILLUSTRATIONS, type IllustrationName } from '../constants/illustrations';
import { BOARD_COLORS, type BoardMaterial } from '../constants/theme';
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

const SLOT_SIZE = 70;

export function EmptyState({
  title,
  message,
  icon = 'add',
  pin = 'fox',
  material = 'cork',
  children,
}: EmptyStateProps) {
  const slotColor = BOARD_COLORS[material].text;
  return (
    <YStack alignItems="center" gap="$xl" paddingHorizontal="$xxl" paddingVertical="$xxl">
      <BoardSurface
        aria-hidden
        material={material}
        width={190}
        height={140}
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="$md"
        borderRadius="$sheet"
        rotate="-3deg"
      >
        <View
          width={SLOT_SIZE}
          height={SLOT_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="$pill"
          borderWidth={1.5}
          borderStyle="dashed"
          borderColor={slotColor}
        >
          <Ionicons name={icon} size={26} color={slotColor} />
        </View>
        <Image
          source={ILLUSTRATIONS[pin]}
          style={{ width: SLOT_SIZE, height: SLOT_SIZE, transform: [{ rotate: '10deg' }] }}
        />
      </BoardSurface>
      <YStack gap="$xs">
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
