// Tells whether the picture at the top of a full-bleed screen has scrolled behind the floating header.
import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../constants/theme';

export function useHeroScroll() {
  const headerHeight = useSafeAreaInsets().top + SIZE.touch + 2 * SPACE.sm;
  const heroHeight = useRef(Infinity);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  return {
    isHeroHidden,
    onHeroLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      heroHeight.current = nativeEvent.layout.height;
    },
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight.current - headerHeight - SPACE.xxl),
  };
}
