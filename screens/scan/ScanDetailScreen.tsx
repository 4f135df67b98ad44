// An earlier scan with its matches.
import { useGetScanQuery } from '../../api/generated';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { ScanMatches } from '../../views/scan/ScanMatches';
import { ScanPanel } from '../../views/scan/ScanPanel';

export function ScanDetailScreen({ navigation, route }: ScreenProps<'ScanDetail'>) {
  const query = useGetScanQuery(route.params);
  const hasPhoto = query.currentData !== undefined;
  return (
    <Screen isFullBleed={hasPhoto} statusBarStyle={hasPhoto ? 'light' : undefined}>
      <StackHeader isFloating={hasPhoto} />
      <QueryView query={query} subject="scan" skeleton={<RowsSkeleton />}>
        {(scan) => (
          <ScanPanel photoUrl={scan.imageUrl}>
            <ScanMatches
              matches={scan.matches}
              onScanAgain={() => navigation.popTo('Tabs', { screen: 'Scan' })}
            />
          </ScanPanel>
        )}
      </QueryView>
    </Screen>
  );
}
