// A round button that shows only an icon, with an optional count.
import { View } from 'tamagui';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  outline: { color: '$text', background: '$surface', border: '$border' },
  primary: { color: '$background', background: '$text', border: '$text' },
  selected: { color: '$onSelected', background: '$selected', border: '$selected' },
  overlay: { color: '$onScrim', background: '$scrim', border: 'transparent' },
  plain: { color: '$textSecondary', background: 'transparent', border: 'transparent' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  count?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  count = 0,
  ...touchableProps
}: IconButtonProps) {
  const { color, background, border } = VARIANTS[variant];
  return (
    <Touchable
      label={count > 0 ? `${label}, ${count}` : label}
      width="$touch"
      height="$touch"
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      borderWidth={1}
      borderColor={border}
      backgroundColor={background}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
      <View position="absolute" top={-3} right={-3}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}
