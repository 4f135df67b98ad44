// The avatar in a tab's header. It opens the collector's own profile, or Sign-in for a guest.
import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../store/hooks';
import { selectCurrentUser } from '../store/session';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export function AccountButton() {
  const navigation = useNavigation();
  const user = useAppSelector(selectCurrentUser);
  if (!user?.profile) {
    return (
      <IconButton
        icon="person-outline"
        label="Sign in"
        variant="selected"
        onPress={() => navigation.navigate('Auth')}
      />
    );
  }
  return (
    <Touchable
      label="Profile and settings"
      onPress={() => navigation.navigate('Profile', { collectorId: user.id })}
    >
      <Avatar collector={user.profile} tone="selected" />
    </Touchable>
  );
}
