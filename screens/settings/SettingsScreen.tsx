// The collector's account and the app's preferences.
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session';
import { AccountSection } from '../../views/settings/AccountSection';
import { AppearanceRow } from '../../views/settings/AppearanceRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useAppSelector(selectCurrentUser);
  const profile = user?.profile;
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollBody>
        {user?.isSuspended && (
          <Notice
            tone="danger"
            icon="ban-outline"
            message="Your account is suspended. Your collection still works, and open orders can finish."
            action={{ label: 'Rules', onPress: () => navigation.navigate('CommunityRules') }}
          />
        )}
        {!profile && (
          <RowGroup>
            <ListRow
              icon="person-outline"
              label="Sign in"
              caption="Collect, scan and trade"
              onPress={() => navigation.navigate('Auth')}
            />
          </RowGroup>
        )}
        {profile && (
          <RowGroup>
            <ListRow
              leading={<Avatar collector={profile} tone="selected" />}
              label={profile.displayName}
              caption={isNarrowWindow ? 'Edit profile' : `@${profile.handle}`}
              value={isNarrowWindow ? undefined : 'Edit profile'}
              paddingVertical="$md"
              onPress={() => navigation.navigate('EditProfile')}
            />
          </RowGroup>
        )}
        {profile && (
          <RowGroup title="Privacy">
            <ListRow icon="eye-outline" label="Sharing" onPress={() => navigation.navigate('Sharing')} />
            <ListRow
              icon="ban-outline"
              label="Blocked collectors"
              onPress={() => navigation.navigate('BlockedCollectors')}
            />
          </RowGroup>
        )}
        {profile && (
          <RowGroup title="Selling">
            <ListRow
              icon="cube-outline"
              label="Shipping fees"
              onPress={() => navigation.navigate('ShippingSettings')}
            />
            <ListRow icon="wallet-outline" label="Payouts" onPress={() => navigation.navigate('Payouts')} />
          </RowGroup>
        )}
        <RowGroup title="App">
          {profile && (
            <ListRow
              icon="notifications-outline"
              label="Notifications"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
          <AppearanceRow />
          <ListRow
            icon="information-circle-outline"
            label="About"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        {user?.profile && <AccountSection user={user} />}
      </ScrollBody>
    </Screen>
  );
}
