// A collector's photo, or their initial on a colour that follows from their handle.
import { View } from 'tamagui';
import { SIZE, TONES, type Tone } from '../constants/theme';
import { pickByHash } from '../utils/pickByHash';
import { Icon } from './Icon';
import { MediaImage } from './MediaImage';
import { Text } from './Text';

const DIAMETERS = { small: 36, medium: SIZE.touch, large: 80, huge: SIZE.preview } as const;
const AVATAR_TONES = ['info', 'success', 'warning', 'selected'] as const;
const INITIAL_TO_DIAMETER_RATIO = 0.4;

interface AvatarProps {
  collector: { handle: string; displayName: string; avatarUrl: string | null };
  size?: keyof typeof DIAMETERS;
  tone?: Tone;
}

export function Avatar({
  collector,
  size = 'medium',
  tone = pickByHash(AVATAR_TONES, collector.handle),
}: AvatarProps) {
  const diameter = DIAMETERS[size];
  const { color, background } = TONES[tone];
  // Array.from splits by code point, so a name that starts with an emoji keeps it whole.
  const initial = Array.from(collector.displayName.trim())[0]?.toUpperCase();
  return (
    <View
      aria-hidden
      width={diameter}
      height={diameter}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius="$pill"
      backgroundColor={background}
    >
      {collector.avatarUrl && <MediaImage url={collector.avatarUrl} />}
      {!collector.avatarUrl && !initial && <Icon name="person" size="huge" color={color} />}
      {!collector.avatarUrl && initial && (
        <Text
          weight="bold"
          color={color}
          fontSize={diameter * INITIAL_TO_DIAMETER_RATIO}
          lineHeight={diameter / 2}
          allowFontScaling={false}
        >
          {initial}
        </Text>
      )}
    </View>
  );
}
