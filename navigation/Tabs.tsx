// The five tabs. After a short absence the app reopens on the tab that the collector left.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../hooks/useServices';
import { useUnreadMessageCount } from '../hooks/useUnreadCounts';
import { CollectionScreen } from '../screens/collection/CollectionScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { MarketScreen } from '../screens/market/MarketScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { readInitialTab, saveTabVisit } from './tabRestoration';
import { isTabBarHidden, TabBar } from './TabBar';
import type { TabParamList } from './types';
import { usePushNavigation } from './usePushNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  const { storage, appActivity, now } = useServices();
  const [initialTab] = useState(() => readInitialTab(storage, now()));
  const focusedTab = useRef(initialTab);
  const unreadMessageCount = useUnreadMessageCount();
  usePushNavigation();

  useEffect(
    () =>
      appActivity.subscribe((isForeground) => {
        if (!isForeground) saveTabVisit(storage, { tabName: focusedTab.current, leftAt: now() });
      }),
    [appActivity, storage, now],
  );

  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      tabBar={(props) => !isTabBarHidden(props) && <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => (focusedTab.current = route.name) })}
    >
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Market" component={MarketScreen} />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
    </Tab.Navigator>
  );
}
