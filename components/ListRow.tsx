// A pressable row in a menu, a card or a list: icon or picture, title, caption, value and chevron.
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  caption?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron; `null` shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  caption,
  value,
  icon,
  leading,
  trailing = <Icon name="chevron-forward" size="small" color="$textSecondary" />,
  isDestructive = false,
  ...touchableProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const color = isDestructive ? '$danger' : '$text';
  return (
    <Touchable
      label={[label, caption, value].filter(Boolean).join(', ')}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      minHeight="$control"
      paddingVertical="$sm"
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <YStack flex={1}>
        <Text weight="semibold" color={color} numberOfLines={isLargeText ? 4 : 2}>
          {label}
        </Text>
        {caption && (
          <Text variant="caption" secondary numberOfLines={isLargeText ? 6 : 3}>
            {caption}
          </Text>
        )}
        {value && isLargeText && (
          <Text variant="caption" secondary>
            {value}
          </Text>
        )}
      </YStack>
      {value && !isLargeText && (
        <Text variant="caption" secondary numberOfLines={1} maxWidth="50%">
          {value}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}
