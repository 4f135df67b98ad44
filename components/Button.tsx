// A pill button. `label` is both its text and its accessibility label.
import { ActivityIndicator } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, type ColorToken } from '../constants/theme';
import { useColor } from '../hooks/useColor';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { color: '$background', background: '$text', border: '$text' },
  secondary: { color: '$onSelected', background: '$selected', border: '$selected' },
  outline: { color: '$text', background: '$surface', border: '$border' },
  danger: { color: '$danger', background: '$dangerSurface', border: '$dangerSurface' },
  link: { color: '$link', background: 'transparent', border: 'transparent' },
} as const satisfies Record<string, { color: ColorToken; background: string; border: string }>;

const DISABLED_COLORS = { color: '$textSecondary', background: '$surfaceMuted', border: '$border' } as const;
const DISABLED_LINK_COLORS = { ...VARIANTS.link, color: '$textSecondary' } as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where the visible text needs its surroundings to make sense. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  compact = false,
  isLoading = false,
  disabled = false,
  ...touchableProps
}: ButtonProps) {
  const disabledColors = variant === 'link' ? DISABLED_LINK_COLORS : DISABLED_COLORS;
  const { color, background, border } = disabled ? disabledColors : VARIANTS[variant];
  const spinnerColor = useColor(color);
  const isSmall = compact || variant === 'link';
  return (
    <Touchable
      label={accessibilityLabel}
      disabled={disabled || isLoading}
      dimsWhenDisabled={false}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={isSmall ? 6 : '$sm'}
      minHeight={isSmall ? '$touch' : '$control'}
      minWidth="$touch"
      paddingVertical="$xs"
      paddingHorizontal={variant === 'link' ? 0 : compact ? '$md' : '$lg'}
      borderRadius="$sheet"
      borderWidth={1}
      borderColor={border}
      backgroundColor={background}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator size="small" color={spinnerColor} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={color} size={isSmall ? 'small' : 'medium'} />}
      <Text
        variant={isSmall ? 'label' : 'large'}
        weight="semibold"
        color={color}
        centered
        flexShrink={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
