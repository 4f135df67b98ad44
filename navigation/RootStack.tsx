// The root stack. Every screen but Sign-in is open to guests, so a shared link opens before anyone has signed in.
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { useGetCurrentUserQuery } from '../api/generated';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { useAppSelector } from '../store/hooks';
import { selectAccountId, selectSession } from '../store/session';
import { AuthStack } from './AuthStack';
import { SCREENS, type ScreenName } from './screens';
import { STACK_OPTIONS } from './stackOptions';
import type { RootParamList } from './types';

const Stack = createStackNavigator<RootParamList>();

export function RootStack() {
  const hasAccount = useAppSelector(selectAccountId) !== null;
  const { token, user, isGuest, endedSessionCount } = useAppSelector(selectSession);
  // Also keeps the stored account current, for a profile or a role that changed elsewhere.
  const { error, refetch } = useGetCurrentUserQuery(undefined, { skip: token === null });
  if (token !== null && user === null) return <AccountLoadingScreen error={error} onRetry={refetch} />;

  // A route leaves the stack when its navigationKey changes, and an empty stack opens the first screen listed.
  const authScreen = (
    <Stack.Screen name="Auth" component={AuthStack} navigationKey={isGuest ? 'guest' : 'start'} />
  );
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {!hasAccount && !isGuest && authScreen}
      <Stack.Group navigationKey={String(endedSessionCount)}>
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as ScreenName} component={screen as ComponentType} />
        ))}
      </Stack.Group>
      {!hasAccount && isGuest && authScreen}
    </Stack.Navigator>
  );
}
