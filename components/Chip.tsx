// A pill for a filter or one choice among a few. It is 36 high inside a 44-point touch target.
import { XStack } from 'tamagui';
import { MAX_CONTROL_FONT_SCALE } from '../constants/theme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<
  TouchableProps,
  'label' | 'onPress' | 'isSelected' | 'role' | 'disabled' | 'accessibilityHint'
> {
  icon?: IconName;
  /** Shows a chevron: the chip opens a sheet of choices. */
  opensSheet?: boolean;
}

const MAX_CHIP_WIDTH = 260;

export function Chip({ icon, opensSheet = false, ...touchableProps }: ChipProps) {
  const { label, isSelected } = touchableProps;
  const isNarrowWindow = useIsNarrowWindow();
  const color = isSelected ? '$onSelected' : '$text';
  return (
    <Touchable minHeight="$touch" minWidth="$touch" justifyContent="center" {...touchableProps}>
      <XStack
        alignItems="center"
        gap="$xs"
        minHeight="$chip"
        maxWidth={MAX_CHIP_WIDTH}
        paddingHorizontal={isNarrowWindow ? 9 : 14}
        borderRadius="$pill"
        borderWidth={1}
        borderColor={isSelected ? '$selected' : '$border'}
        backgroundColor={isSelected ? '$selected' : '$surface'}
      >
        {icon && <Icon name={icon} size="small" color={color} />}
        <Text
          variant={isNarrowWindow ? 'caption' : 'label'}
          weight="medium"
          color={color}
          numberOfLines={1}
          flexShrink={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {label}
        </Text>
        {opensSheet && <Icon name="chevron-down" size="tiny" color={color} />}
      </XStack>
    </Touchable>
  );
}
