// A pin in a grid: picture, corner badges, name and caption. CatalogPinTile adds the usual behaviour.
import type { ReactNode } from 'react';
import { View } from 'tamagui';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { PinImage, type PinPicture } from './PinImage';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface PinTileProps extends Omit<TouchableProps, 'label' | 'children'> {
  pin: PinPicture;
  caption: string;
  /** What the badges mean, for screen readers. */
  statusLabel?: string;
  topLeft?: ReactNode;
  topRight?: ReactNode;
  isMissing?: boolean;
}

const BADGE_INSET = 6;

export function PinTile({
  pin,
  caption,
  statusLabel,
  topLeft,
  topRight,
  isMissing,
  ...touchableProps
}: PinTileProps) {
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Touchable
      label={[pin.name, caption, statusLabel].filter(Boolean).join(', ')}
      paddingBottom="$md"
      {...touchableProps}
    >
      <PinImage pin={pin} isMissing={isMissing}>
        {touchableProps.isSelected && (
          <View position="absolute" inset={0} borderRadius="$tile" borderWidth={3} borderColor="$progress" />
        )}
        {topLeft && (
          <View position="absolute" top={BADGE_INSET} left={BADGE_INSET}>
            {topLeft}
          </View>
        )}
        {topRight && (
          <View position="absolute" top={BADGE_INSET} right={BADGE_INSET}>
            {topRight}
          </View>
        )}
      </PinImage>
      <Text
        variant={isNarrowWindow ? 'small' : 'caption'}
        weight="semibold"
        numberOfLines={isLargeText ? 2 : 1}
        marginTop={6}
      >
        {pin.name}
      </Text>
      <Text variant="small" secondary numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}
