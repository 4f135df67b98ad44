// Keeps the status bar readable over a photo of any colour, and over the content that scrolls under it.
import { useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { View } from 'tamagui';
import { SPACE } from '../../constants/theme';
import { useColor } from '../../hooks/useColor';

export function StatusBarFade() {
  const gradientId = useId();
  const color = useColor('$background');
  const height = useSafeAreaInsets().top + SPACE.xxl;
  return (
    <View aria-hidden position="absolute" top={0} left={0} right={0} height={height} pointerEvents="none">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.85} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
