// The sets, series and characters that best match a search, above its pins.
import { YStack } from 'tamagui';
import { useListCharactersQuery, useListSeriesQuery, useListSetsQuery } from '../../api/generated';
import { GroupCard } from './GroupCard';

export function MatchingGroups({ query, onOpen }: { query: string; onOpen: () => void }) {
  const resultsByKind = [
    ['set', useListSetsQuery({ query, limit: 2 })],
    ['series', useListSeriesQuery({ query, limit: 1 })],
    ['character', useListCharactersQuery({ query, limit: 1 })],
  ] as const;
  return (
    <YStack paddingHorizontal="$lg" paddingTop="$xs">
      {resultsByKind.map(
        ([kind, { data, isError }]) =>
          !isError &&
          data?.items.map((group) => (
            <GroupCard key={group.id} kind={kind} group={group} showsKind onOpen={onOpen} />
          )),
      )}
    </YStack>
  );
}
