// The root stack. Detail screens are pushed over the tabs.
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { useGetCurrentUserQuery } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { selectAccountId, selectSession } from '../store/session';
import { AuthStack } from './AuthStack';
import { SCREENS, type ScreenName } from './screens';
import { STACK_OPTIONS } from './stackOptions';
import type { RootParamList } from './types';

const Stack = createStackNavigator<RootParamList>();

export function RootStack() {
  const hasAccount = useAppSelector(selectAccountId) !== null;
  const { isGuest } = useAppSelector(selectSession);
  // Keeps the stored account current, for a profile or a role that changed elsewhere.
  useGetCurrentUserQuery(undefined, { skip: !hasAccount });
  const canBrowse = hasAccount || isGuest;
  return (
    // "lastUnhandled" opens a link that arrived before sign-in once its route exists.
    <Stack.Navigator screenOptions={STACK_OPTIONS} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
      {canBrowse &&
        Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as ScreenName} component={screen as ComponentType} />
        ))}
      {!hasAccount && (
        // The key changes when someone chooses to browse as a guest, which takes Sign-in off the stack.
        <Stack.Screen name="Auth" component={AuthStack} navigationKey={isGuest ? 'guest' : 'start'} />
      )}
    </Stack.Navigator>
  );
}
