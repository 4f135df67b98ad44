// One series: progress, its sets and all its pins.
import { useGetSeriesQuery } from '../../api/generated';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { CatalogGrid } from '../../views/discover/CatalogGrid';
import { EmptyGroupState } from '../../views/discover/EmptyGroupState';
import { GroupHeader, GroupSkeleton } from '../../views/discover/GroupHeader';
import { SeriesSets } from '../../views/discover/SeriesSets';

export function SeriesDetailScreen({ route }: ScreenProps<'SeriesDetail'>) {
  const { seriesId } = route.params;
  return (
    <Screen>
      <StackHeader />
      <QueryView query={useGetSeriesQuery({ seriesId })} subject="series" skeleton={<GroupSkeleton />}>
        {(series) => (
          <CatalogGrid
            title="Pins"
            args={{ seriesId }}
            header={
              <>
                <GroupHeader group={series} overline="Series" />
                <SeriesSets seriesId={seriesId} />
              </>
            }
            empty={<EmptyGroupState />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
