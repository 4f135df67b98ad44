// The moving parts of a Sheet: the scrim, the sliding panel and its drag handle.
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { View } from 'tamagui';
import { DURATION_MS, RADIUS, SPACE } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { useColor } from '../hooks/useColor';
import { SheetHandle } from './SheetHandle';

interface SheetPanelProps {
  isOpen: boolean;
  isTall: boolean;
  onClose: () => void;
  children: ReactNode;
}

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

export function SheetPanel({ isOpen, isTall, onClose, children }: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const scrimColor = useColor('$scrim');
  const backgroundColor = useColor('$background');
  const borderColor = useColor('$border');
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) Keyboard.dismiss();
    const duration = isOpen ? DURATION_MS.sheetOpen : DURATION_MS.sheetClose;
    openFraction.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, openFraction]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <View
      position="absolute"
      inset={0}
      overflow="hidden"
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      pointerEvents={isOpen ? 'auto' : 'none'}
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: scrimColor }, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          style={StyleSheet.absoluteFill}
          onPress={() => onClose()}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACE.xl }]}
      >
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor, borderColor, paddingBottom: insets.bottom, flexGrow: isTall ? 1 : 0 },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <SheetHandle />
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    // In the dark theme only the border separates the panel from the scrim.
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
