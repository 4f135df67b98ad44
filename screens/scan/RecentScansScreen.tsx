// The collector's earlier scans, newest first.
import { useScanPagesInfiniteQuery } from '../../api/scanPages';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GuestState } from '../../components/GuestState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { RecentScanRow } from '../../views/scan/RecentScanRow';

export function RecentScansScreen({ navigation }: ScreenProps<'RecentScans'>) {
  const hasAccount = useAppSelector(selectAccountId) !== null;
  const query = useScanPagesInfiniteQuery(undefined, { skip: !hasAccount });
  return (
    <Screen>
      <StackHeader title="Recent scans" />
      {hasAccount ? (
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
      ) : (
        <GuestState
          pin="carousel"
          material="navy"
          title="Keep your scans"
          message="Sign in to scan pins and come back to the matches later."
        />
      )}
    </Screen>
  );
}
