// Replaces content that needs an account with an invitation to sign in.
import { useNavigation } from '@react-navigation/native';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';

export function GuestState(props: Omit<EmptyStateProps, 'children'>) {
  const navigation = useNavigation();
  return (
    <EmptyState icon="person-outline" {...props}>
      <Button label="Sign in" onPress={() => navigation.navigate('Auth')} />
    </EmptyState>
  );
}
