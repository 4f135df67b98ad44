// Shown to an account without a profile, and briefly to a token whose account is not yet known.
import { View } from 'tamagui';
import { useGetCurrentUserQuery } from '../../api/generated';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { GridSkeleton } from '../../components/Skeleton';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session';
import { ProfileSetupForm } from '../../views/auth/ProfileSetupForm';

export function ProfileSetupScreen() {
  const user = useAppSelector(selectCurrentUser);
  const { error, refetch } = useGetCurrentUserQuery();
  return (
    <Screen>
      {user ? (
        <ProfileSetupForm user={user} />
      ) : (
        <View flex={1} justifyContent="center">
          {error ? <ErrorState error={error} onRetry={refetch} /> : <GridSkeleton />}
        </View>
      )}
    </Screen>
  );
}
