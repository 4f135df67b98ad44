// The small number on an icon, such as unread messages. Draws nothing for zero.
import { View } from 'tamagui';
import { MAX_COMPACT_FONT_SCALE } from '../constants/theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View
      minWidth={18}
      paddingHorizontal="$xs"
      paddingVertical="$xxs"
      borderRadius="$pill"
      backgroundColor="$link"
    >
      <Text variant="badge" color="$background" centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
