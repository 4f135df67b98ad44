// The first screen: the ways to sign in, or to browse as a guest.
import { StackActions } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import type { AuthScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { browseAsGuest, selectSession } from '../../store/session';
import { SignInHero } from '../../views/auth/SignInHero';
import { SocialSignInButtons } from '../../views/auth/SocialSignInButtons';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { isGuest, hasExpired } = useAppSelector(selectSession);
  return (
    <Screen isFullBleed statusBarStyle="dark">
      <ScrollView
        bounces={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + SPACE.md }}
      >
        <SignInHero />
        <YStack gap="$lg" paddingHorizontal="$lg" paddingTop="$xl">
          <PageTitle
            title="Lanyard"
            subtitle={
              isGuest
                ? 'Sign in to collect, scan and trade. It’s free.'
                : 'Scan, collect and trade the pins you love.'
            }
          />
          {hasExpired && (
            <Notice tone="warning" message="You were signed out. Sign in again, and your edits will sync." />
          )}
          <YStack gap={10}>
            <Button
              label="Continue with email"
              icon="mail-outline"
              onPress={() => navigation.navigate('EmailSignIn')}
            />
            <SocialSignInButtons />
            {isGuest ? (
              <ButtonRow>
                <Button flexGrow={1} label="Not now" variant="link" onPress={() => navigation.goBack()} />
                <Button
                  flexGrow={1}
                  label="Settings"
                  variant="link"
                  onPress={() => navigation.getParent()?.dispatch(StackActions.replace('Settings'))}
                />
              </ButtonRow>
            ) : (
              <Button label="Browse as a guest" variant="link" onPress={() => dispatch(browseAsGuest())} />
            )}
          </YStack>
        </YStack>
      </ScrollView>
    </Screen>
  );
}
