// The collector's account and the app's preferences.
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/session';
import { AppearanceRow } from '../../views/settings/AppearanceRow';
import { SignOutRow } from '../../views/settings/SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const profile = useAppSelector(selectProfile);
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollBody>
        {profile && (
          <RowGroup>
            <ListRow
              leading={<Avatar collector={profile} tone="selected" />}
              label={profile.displayName}
              caption={`@${profile.handle}`}
              value="Edit profile"
              paddingVertical="$md"
              onPress={() => navigation.navigate('EditProfile')}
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
        {profile && (
          <RowGroup title="Account">
            <SignOutRow />
          </RowGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
