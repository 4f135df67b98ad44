// The layout of a scan's outcome: its photo on top, and a scrolling panel under it.
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Theme, View, YStack } from 'tamagui';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../constants/theme';
import { ScanImage } from './ScanImage';

interface ScanPanelProps {
  /** Null once the server has deleted the photo. */
  photoUrl: string | null;
  /** A control in the photo's bottom corner. */
  photoAction?: ReactNode;
  children: ReactNode;
}

const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.22;
const BACKDROP_BLUR_RADIUS = 30;

export function ScanPanel({ photoUrl, photoAction, children }: ScanPanelProps) {
  const insets = useSafeAreaInsets();
  const photoSize = useWindowDimensions().height * PHOTO_TO_WINDOW_HEIGHT_RATIO;
  return (
    <YStack flex={1} backgroundColor="$background">
      <Theme name="dark">
        <View
          position="relative"
          alignItems="center"
          overflow="hidden"
          paddingTop={insets.top + SPACE.xs}
          paddingBottom={RADIUS.sheet + SPACE.md}
          backgroundColor="$surfaceMuted"
        >
          {photoUrl && <ScanImage url={photoUrl} blurRadius={BACKDROP_BLUR_RADIUS} />}
          <View position="absolute" inset={0} backgroundColor="$scrim" opacity={0.7} />
          <View
            position="relative"
            width={photoSize}
            height={photoSize}
            alignItems="center"
            justifyContent="center"
            gap="$sm"
            overflow="hidden"
            borderRadius="$card"
          >
            {photoUrl ? (
              <ScanImage url={photoUrl} accessibilityLabel="Your photo" />
            ) : (
              <>
                <Icon name="image-outline" size="huge" color="$textSecondary" />
                <Text variant="caption" secondary centered>
                  Photos are deleted after 30 days
                </Text>
              </>
            )}
          </View>
          <View position="absolute" right="$lg" bottom={RADIUS.sheet + SPACE.md}>
            {photoAction}
          </View>
        </View>
      </Theme>
      <View
        flex={1}
        position="relative"
        overflow="hidden"
        marginTop={-RADIUS.sheet}
        borderTopLeftRadius="$sheet"
        borderTopRightRadius="$sheet"
        backgroundColor="$background"
      >
        <ScrollView
          contentContainerStyle={{
            gap: SPACE.sm,
            padding: SPACE.lg,
            paddingTop: SPACE.md,
            paddingBottom: insets.bottom + SPACE.lg,
          }}
        >
          {children}
        </ScrollView>
      </View>
    </YStack>
  );
}
