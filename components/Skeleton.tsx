// Placeholders shaped like the content that is loading.
import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { styled, View, XStack, YStack } from 'tamagui';

const PULSE_DURATION_MS = 800;

/** Pulses its blocks together and tells screen readers that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export const SkeletonBlock = styled(View, { borderRadius: '$tile', backgroundColor: '$surfaceMuted' });

export const SkeletonLine = styled(SkeletonBlock, { height: 12, borderRadius: '$pill' });

/** For a list of rows with a picture and two lines. */
export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <XStack key={index} alignItems="center" gap="$md" paddingHorizontal="$lg" paddingVertical="$sm">
          <SkeletonBlock width="$thumbnail" height="$thumbnail" />
          <YStack flex={1} gap="$sm">
            <SkeletonLine width="60%" />
            <SkeletonLine width="35%" />
          </YStack>
        </XStack>
      ))}
    </Skeleton>
  );
}

/** For a grid of square tiles with two lines under each. */
export function GridSkeleton({ columnCount = 3, rowCount = 3 }: { columnCount?: number; rowCount?: number }) {
  return (
    <Skeleton>
      <XStack flexWrap="wrap" paddingHorizontal="$md">
        {Array.from({ length: columnCount * rowCount }, (_, index) => (
          <YStack
            key={index}
            width={`${100 / columnCount}%`}
            gap="$sm"
            paddingHorizontal="$xs"
            paddingBottom="$lg"
          >
            <SkeletonBlock aspectRatio={1} />
            <SkeletonLine width="80%" />
            <SkeletonLine width="50%" />
          </YStack>
        ))}
      </XStack>
    </Skeleton>
  );
}
