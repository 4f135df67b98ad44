// The top of a pushed screen: Back, an optional title and the screen's icon buttons.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  /** A string, or a control such as a search field. */
  title?: ReactNode;
  /** Floats over the picture of a full-bleed screen. */
  isFloating?: boolean;
  /** The icon buttons. */
  children?: ReactNode;
}

export function StackHeader({ title, isFloating = false, children }: StackHeaderProps) {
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
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View flex={1} pointerEvents="box-none">
        {typeof title === 'string' ? (
          <Text role="heading" variant="large" weight="semibold" numberOfLines={1} marginLeft="$xs">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </XStack>
  );
}
