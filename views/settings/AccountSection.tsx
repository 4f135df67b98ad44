// The rows of Settings that concern the account itself.
import { useNavigation } from '@react-navigation/native';
import type { CurrentUser } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SignOutRow } from './SignOutRow';

export function AccountSection({ user }: { user: CurrentUser }) {
  const navigation = useNavigation();
  return (
    <RowGroup title={user.email ? `Signed in as ${user.email}` : 'Account'}>
      {user.role === 'moderator' && (
        <ListRow
          icon="shield-checkmark-outline"
          label="Moderation"
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
      <ListRow
        icon="document-text-outline"
        label="Import and export"
        onPress={() => navigation.navigate('Spreadsheets')}
      />
      <ListRow
        icon="bulb-outline"
        label="My suggestions"
        onPress={() => navigation.navigate('MySuggestions')}
      />
      <SignOutRow />
      <ListRow
        icon="trash-outline"
        label="Delete account"
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
