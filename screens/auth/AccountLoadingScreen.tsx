// Shown for a token whose account is not yet known, as after a reinstall, which leaves the token in the keychain.
import { View } from 'tamagui';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { GridSkeleton } from '../../components/Skeleton';

export function AccountLoadingScreen({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <Screen>
      <View flex={1} justifyContent="center">
        {error ? <ErrorState error={error} onRetry={onRetry} /> : <GridSkeleton />}
      </View>
    </Screen>
  );
}
