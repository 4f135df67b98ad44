// A bar that springs to `value` out of `max`, and turns green when it is full.
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { RADIUS } from '../constants/theme';
import { useColor } from '../hooks/useColor';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  const backgroundColor = useColor(percent === 100 ? '$success' : '$progress');
  const trackColor = useColor('$border');
  const fillStyle = useAnimatedStyle(() => ({
    width: withSpring(`${percent}%`, { overshootClamping: true }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={{ height: 8, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: trackColor }}
    >
      <Animated.View style={[{ height: '100%', borderRadius: RADIUS.pill, backgroundColor }, fillStyle]} />
    </View>
  );
}
