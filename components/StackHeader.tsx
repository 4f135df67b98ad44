// The top of a pushed screen: Back, an optional title and the screen's icon buttons.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';
import { DURATION_MS, MAX_HEADING_FONT_SCALE } from '../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  /** A string, or a control such as a search field. */
  title?: ReactNode;
  /** Floats over the picture of a full-bleed screen. */
  isFloating?: boolean;
  /** Set once the picture has scrolled away: a floating header then gains a background and this title. */
  scrolledTitle?: string;
  /** The icon buttons. */
  children?: ReactNode;
}

const TITLE_STYLE = {
  variant: 'large',
  weight: 'semibold',
  numberOfLines: 1,
  marginLeft: '$xs',
  maxFontSizeMultiplier: MAX_HEADING_FONT_SCALE,
} as const;

function FloatingBackground({ isVisible, topInset }: { isVisible: boolean; topInset: number }) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: DURATION_MS.headerFade }),
  }));
  return (
    <Animated.View
      pointerEvents={isVisible ? 'auto' : 'none'}
      style={[
        { position: 'absolute', top: -topInset, right: 0, bottom: 0, left: 0, zIndex: -1 },
        opacityStyle,
      ]}
    >
      <View flex={1} backgroundColor="$background" borderBottomWidth={1} borderColor="$border" />
    </Animated.View>
  );
}

export function StackHeader({ title, isFloating = false, scrolledTitle, children }: StackHeaderProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$lg"
      paddingVertical="$sm"
      pointerEvents="box-none"
      {...(isFloating && { position: 'absolute', top: insets.top, left: 0, right: 0, zIndex: 1 })}
    >
      {isFloating && <FloatingBackground isVisible={scrolledTitle !== undefined} topInset={insets.top} />}
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View flex={1} pointerEvents="box-none">
        {typeof title === 'string' ? (
          <Text role="heading" {...TITLE_STYLE} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
        {scrolledTitle && (
          <Text aria-hidden {...TITLE_STYLE}>
            {scrolledTitle}
          </Text>
        )}
      </View>
      {children}
    </XStack>
  );
}
