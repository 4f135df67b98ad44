// "Searching…" over the photo, with a line that sweeps across it, and Cancel.
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Theme, View, YStack } from 'tamagui';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { getGuideSize } from '../../utils/framingGuide';
import { ScanImage } from './ScanImage';

const SWEEP_DURATION_MS = 1100;
const BACKDROP_BLUR_RADIUS = 30;

export function SearchingView({ photoUrl, onCancel }: { photoUrl: string; onCancel: () => void }) {
  const size = getGuideSize(useWindowDimensions());
  const sweepFraction = useSharedValue(0);
  useEffect(() => {
    sweepFraction.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [sweepFraction]);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: sweepFraction.get() * size }] }));

  return (
    <Theme name="dark">
      <View flex={1} position="relative" overflow="hidden" backgroundColor="$background">
        <ScanImage url={photoUrl} blurRadius={BACKDROP_BLUR_RADIUS} />
        <YStack
          flex={1}
          position="relative"
          alignItems="center"
          justifyContent="center"
          gap="$xl"
          backgroundColor="$scrim"
        >
          <View
            position="relative"
            width={size}
            height={size}
            overflow="hidden"
            borderRadius="$sheet"
            borderWidth={3}
            borderColor="$onSelected"
          >
            <ScanImage url={photoUrl} />
            <Animated.View style={sweepStyle}>
              <View height={3} backgroundColor="$progress" />
            </Animated.View>
          </View>
          <Text role="heading" aria-live="polite" variant="heading" color="$onScrim">
            Searching…
          </Text>
          <Button label="Cancel" variant="outline" compact paddingHorizontal="$xl" onPress={onCancel} />
        </YStack>
      </View>
    </Theme>
  );
}
