// The collector's earlier scans, newest first.
import { useScanPagesInfiniteQuery } from '../../api/scanPages';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { RecentScanRow } from '../../views/scan/RecentScanRow';

const GUEST_STATE = {
  pin: 'carousel',
  material: 'navy',
  title: 'Keep your scans',
  message: 'Sign in to scan pins and come back to the matches later.',
} as const;

export function RecentScansScreen({ navigation }: ScreenProps<'RecentScans'>) {
  const query = useScanPagesInfiniteQuery(undefined, useSkipForGuest());
  return (
    <AccountScreen title="Recent scans" guestState={GUEST_STATE}>
      <PagedList
        query={query}
        header={
          <Text variant="caption" secondary paddingHorizontal="$lg" paddingBottom="$sm">
            Only you can see these. Photos are deleted after 30 days.
          </Text>
        }
        empty={
          <EmptyState
            icon="scan"
            pin="carousel"
            material="navy"
            title="No scans yet"
            message="Pins you scan are kept here, so you can add them later."
          >
            <Button
              label="Scan a pin"
              icon="scan"
              onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
            />
          </EmptyState>
        }
        renderItem={(scan) => <RecentScanRow scan={scan} />}
      />
    </AccountScreen>
  );
}
