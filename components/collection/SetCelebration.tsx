// A short celebration of a completed set. It takes no touches, so cataloguing continues underneath it.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';
import { View, XStack } from 'tamagui';
import { BOARD_COLORS, type ColorToken } from '../../constants/theme';
import { selectSetProgress } from '../../store/collection/setProgress';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/format';
import { BoardSurface } from '../BoardSurface';
import { Icon } from '../Icon';
import { PinImage } from '../PinImage';
import { Text } from '../Text';

const CELEBRATION_MS = 2_400;
const BURST_MS = 1_400;
const BURST_RADIUS = 230;
const SPARKLE_COUNT = 18;
const SPARKLE_COLORS: ColorToken[] = ['$progress', '$onScrim', '$selected'];
const PIN_ROTATIONS = ['-12deg', '0deg', '12deg'];
const PIN_SIZE = 76;

function Sparkle({ index }: { index: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  const angle = (index / SPARKLE_COUNT) * 2 * Math.PI;
  const radius = BURST_RADIUS * (index % 2 === 0 ? 1 : 0.8);
  const style = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 8,
    transform: [
      { translateX: Math.cos(angle) * radius * progress.get() },
      { translateY: Math.sin(angle) * radius * progress.get() },
    ],
  }));
  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <Icon
        name={index % 2 === 0 ? 'star' : 'sparkles'}
        size="large"
        color={SPARKLE_COLORS[index % SPARKLE_COLORS.length]}
      />
    </Animated.View>
  );
}

export function SetCelebration({ setId, onEnd }: { setId: string; onEnd: () => void }) {
  const progress = useAppSelector((state) => selectSetProgress(state, setId));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility('Set complete!');
    const timer = setTimeout(onEnd, CELEBRATION_MS);
    return () => clearTimeout(timer);
  }, [onEnd]);

  if (!progress) return null;
  const color = BOARD_COLORS.navy.text;
  return (
    <Animated.View entering={FadeIn} style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <View
        flex={1}
        alignItems="center"
        justifyContent="center"
        overflow="hidden"
        padding="$xxl"
        backgroundColor="$scrim"
      >
        {Array.from({ length: SPARKLE_COUNT }, (_, index) => (
          <Sparkle key={index} index={index} />
        ))}
        <Animated.View entering={ZoomIn.springify()}>
          <BoardSurface material="navy" alignItems="center" gap="$xs" padding="$xl" borderRadius="$sheet">
            <XStack marginBottom="$sm">
              {progress.ownedPins.slice(0, PIN_ROTATIONS.length).map((pin, index) => (
                <PinImage key={pin.id} pin={pin} isBare width={PIN_SIZE} rotate={PIN_ROTATIONS[index]} />
              ))}
            </XStack>
            <Text variant="subtitle" color={color} centered>
              Set complete!
            </Text>
            <Text color={color} centered numberOfLines={3}>
              {progress.set.name} · {formatCount(progress.set.pinCount, 'pin')}
            </Text>
          </BoardSurface>
        </Animated.View>
      </View>
    </Animated.View>
  );
}
