// The base of every control: a pressable box with Tamagui style props, a role, a label and pressed feedback.
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useStyle, type ViewStyle as StyleProps } from 'tamagui';

type ForwardedProps = Pick<
  PressableProps,
  'role' | 'hitSlop' | 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction' | 'testID'
>;

export interface TouchableProps extends ForwardedProps, Omit<StyleProps, keyof ForwardedProps> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** False for a control that draws its own disabled state, so that its text keeps its contrast. */
  dimsWhenDisabled?: boolean;
  /** Announced as "selected" for a tab, and as "checked" for a radio, checkbox or switch. */
  isSelected?: boolean;
  children?: ReactNode;
}

const CHECKABLE_ROLES = ['radio', 'checkbox', 'switch'];
const PRESSED_STYLE: ViewStyle = { opacity: 0.65 };
const DISABLED_STYLE: ViewStyle = { opacity: 0.4 };

export function Touchable({
  label,
  role = 'button',
  onPress,
  onLongPress,
  disabled = false,
  dimsWhenDisabled = true,
  isSelected,
  hitSlop,
  accessibilityHint,
  accessibilityActions,
  onAccessibilityAction,
  testID,
  children,
  ...styleProps
}: TouchableProps) {
  const style = useStyle(styleProps, { resolveValues: 'value', noMedia: true }) as ViewStyle;
  const selectionProp = CHECKABLE_ROLES.includes(role) ? 'aria-checked' : 'aria-selected';
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...{ [selectionProp]: isSelected }}
      accessibilityHint={accessibilityHint}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={onAccessibilityAction}
      testID={testID}
      disabled={disabled}
      hitSlop={hitSlop}
      onPress={() => onPress()}
      onLongPress={onLongPress && (() => onLongPress())}
      style={({ pressed }) => [
        style,
        pressed && PRESSED_STYLE,
        disabled && dimsWhenDisabled && DISABLED_STYLE,
      ]}
    >
      {children}
    </Pressable>
  );
}
