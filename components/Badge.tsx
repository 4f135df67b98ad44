// A small status pill: text, an icon, or both.
import { XStack } from 'tamagui';
import { MAX_COMPACT_FONT_SCALE, TONES, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label?: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
  const { color, background } = TONES[tone];
  return (
    <XStack
      alignSelf="flex-start"
      alignItems="center"
      gap={3}
      minHeight={22}
      paddingHorizontal={label ? '$sm' : 5}
      borderRadius="$pill"
      backgroundColor={background}
    >
      {icon && <Icon name={icon} size="tiny" color={color} />}
      {label && (
        <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      )}
    </XStack>
  );
}
