// The sign-in flow. With a token, only Profile setup remains.
import { createStackNavigator } from '@react-navigation/stack';
import { EmailSignInScreen } from '../screens/auth/EmailSignInScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { useAppSelector } from '../store/hooks';
import { selectToken } from '../store/session';
import { STACK_OPTIONS } from './stackOptions';
import type { AuthParamList } from './types';

const Stack = createStackNavigator<AuthParamList>();

export function AuthStack() {
  const hasToken = useAppSelector(selectToken) !== null;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {hasToken ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
