// The sets of one series, a few at a time.
import { YStack } from 'tamagui';
import { useSetPagesInfiniteQuery } from '../../api/catalogPages';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { GroupCard } from './GroupCard';

const PAGE_SIZE = 6;

export function SeriesSets({ seriesId }: { seriesId: string }) {
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = useSetPagesInfiniteQuery({
    seriesId,
    limit: PAGE_SIZE,
  });
  const sets = data?.pages.flatMap((page) => page.items) ?? [];
  if (sets.length === 0) return null;
  return (
    <YStack paddingHorizontal="$lg">
      <SectionHeader title="Sets" />
      {sets.map((set) => (
        <GroupCard key={set.id} kind="set" group={set} />
      ))}
      {hasNextPage && (
        <Button
          label="Show more sets"
          variant="link"
          isLoading={isFetchingNextPage}
          onPress={() => void fetchNextPage()}
        />
      )}
    </YStack>
  );
}
