// The bottom bar: labelled icons, with a peach pill behind the selected one.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ViewStyle } from 'react-native';
import { View, XStack } from 'tamagui';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { MAX_COMPACT_FONT_SCALE, SPACE } from '../constants/theme';
import { useToastOffset } from '../hooks/useToast';
import type { TabParamList } from './types';

const TAB_ICONS = {
  Discover: 'compass',
  Collection: 'grid',
  Scan: 'scan',
  Market: 'pricetags',
  Community: 'people',
} as const satisfies Record<keyof TabParamList, string>;

/** A screen hides the bar with React Navigation's usual option, `tabBarStyle: { display: 'none' }`. */
export function isTabBarHidden({ state, descriptors }: BottomTabBarProps): boolean {
  const options = descriptors[state.routes[state.index]?.key ?? '']?.options;
  return (options?.tabBarStyle as ViewStyle | undefined)?.display === 'none';
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <XStack
      role="tablist"
      onLayout={useToastOffset()}
      paddingHorizontal="$xs"
      paddingBottom={Math.max(insets.bottom - SPACE.sm, SPACE.sm)}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$surface"
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabParamList];
        const count = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

        function selectTab() {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={count > 0 ? `${route.name}, ${count} unread` : route.name}
            isSelected={isSelected}
            onPress={selectTab}
            flex={1}
            alignItems="center"
            gap="$xxs"
            paddingTop="$sm"
          >
            <View
              position="relative"
              width={54}
              height={30}
              alignItems="center"
              justifyContent="center"
              borderRadius="$pill"
              backgroundColor={isSelected ? '$selected' : 'transparent'}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? '$onSelected' : '$textSecondary'}
              />
              <View position="absolute" top={-2} left={31}>
                <CountBadge count={count} />
              </View>
            </View>
            <Text
              variant="badge"
              weight={isSelected ? 'semibold' : 'medium'}
              secondary={!isSelected}
              letterSpacing={-0.2}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}
