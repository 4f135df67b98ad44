// The rounded frame over the live view, with the rest of the view shaded, and a hint under it.
import { StyleSheet } from 'react-native';
import { View, YStack } from 'tamagui';
import { Text } from '../../components/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/theme';

const CORNER_RADIUS = 36;
/** Wide enough that the border shades everything outside the frame. */
const SHADE_WIDTH = 700;
/** Dark enough that white text keeps a contrast of 4.5 when the camera points at a white table. */
const SHADE_OPACITY = 0.9;

export function FramingGuide({ size, title, caption }: { size: number; title: string; caption: string }) {
  return (
    <View
      style={StyleSheet.absoluteFill}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      pointerEvents="none"
    >
      <View
        width={size + 2 * SHADE_WIDTH}
        height={size + 2 * SHADE_WIDTH}
        borderWidth={SHADE_WIDTH}
        borderRadius={SHADE_WIDTH + CORNER_RADIUS}
        borderColor="$scrim"
        opacity={SHADE_OPACITY}
      />
      <View
        position="absolute"
        width={size}
        height={size}
        borderRadius={CORNER_RADIUS}
        borderWidth={3}
        borderColor="$onSelected"
      />
      <YStack
        position="absolute"
        top="50%"
        left="$lg"
        right="$lg"
        paddingTop={size / 2 + 18}
        aria-live="polite"
      >
        <Text weight="semibold" color="$onScrim" centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="$onScrim" centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {caption}
        </Text>
      </YStack>
    </View>
  );
}
