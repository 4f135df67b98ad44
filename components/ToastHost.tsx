// Draws the current toast above the tab bar or footer, and hides it after a while.
import { useContext, useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Theme, useThemeName, XStack } from 'tamagui';
import { DURATION_MS, MAX_CONTROL_FONT_SCALE, SPACE } from '../constants/theme';
import { ToastStateContext, useToast } from '../hooks/useToast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const PLAIN_DURATION_MS = 3000;
/** Long enough to read an error or to reach Undo. */
const EXTENDED_DURATION_MS = 6000;

export function ToastHost() {
  const { toast, bottomOffset } = useContext(ToastStateContext);
  const { hideToast } = useToast();
  const insets = useSafeAreaInsets();
  const inverseTheme = useThemeName() === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      toast.action || toast.isError ? EXTENDED_DURATION_MS : PLAIN_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, action, isError } = toast;
  const bottom = Math.max(bottomOffset, insets.bottom) + SPACE.md;
  return (
    <Animated.View
      key={message}
      entering={FadeInDown.duration(DURATION_MS.sheetOpen)}
      style={{
        position: 'absolute',
        left: SPACE.lg,
        right: SPACE.lg,
        bottom,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Theme name={inverseTheme}>
        <XStack
          role="status"
          alignItems="center"
          gap="$md"
          minHeight="$control"
          paddingHorizontal="$lg"
          borderRadius="$tile"
          backgroundColor="$surfaceMuted"
        >
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            color={isError ? '$danger' : '$success'}
          />
          <Text
            variant="label"
            flex={1}
            paddingVertical="$sm"
            numberOfLines={4}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="link"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </XStack>
      </Theme>
    </Animated.View>
  );
}
