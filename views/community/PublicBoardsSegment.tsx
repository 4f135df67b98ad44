// Browses everyone's public boards, by set, series, character and country.
import { useState } from 'react';
import { View } from 'tamagui';
import { usePublicBoardPagesInfiniteQuery } from '../../api/communityPages';
import type { NamedReference } from '../../api/generated';
import { Button } from '../../components/Button';
import { CountryFilterChip } from '../../components/CountryFilterChip';
import { EmptyState } from '../../components/EmptyState';
import { GroupFilterChip } from '../../components/GroupFilterChip';
import { PagedList } from '../../components/PagedList';
import { ScrollRow } from '../../components/ScrollRow';
import type { GroupKind } from '../../hooks/useGroupPages';
import { PublicBoardCard } from './PublicBoardCard';

type BoardFilters = Partial<Record<GroupKind, NamedReference>> & { country?: string };

const GROUP_KINDS = ['set', 'series', 'character'] as const;

export function PublicBoardsSegment() {
  const [filters, setFilters] = useState<BoardFilters>({});
  const isFiltered = Object.values(filters).some(Boolean);
  const query = usePublicBoardPagesInfiniteQuery({
    setId: filters.set?.id,
    seriesId: filters.series?.id,
    characterId: filters.character?.id,
    country: filters.country,
  });
  return (
    <>
      <View paddingBottom="$sm">
        <ScrollRow>
          {GROUP_KINDS.map((kind) => (
            <GroupFilterChip
              key={kind}
              kind={kind}
              value={filters[kind]}
              onChange={(group) => setFilters({ ...filters, [kind]: group })}
            />
          ))}
          <CountryFilterChip
            value={filters.country}
            onChange={(country) => setFilters({ ...filters, country })}
          />
        </ScrollRow>
      </View>
      <PagedList
        query={query}
        numColumns={2}
        empty={
          <EmptyState
            icon="grid-outline"
            pin="castle"
            material="navy"
            title={isFiltered ? 'No boards match' : 'No public boards yet'}
            message={
              isFiltered ? 'Try fewer filters.' : 'Make one of yours public, and it will be the first.'
            }
          >
            {isFiltered && (
              <Button label="Clear filters" variant="secondary" onPress={() => setFilters({})} />
            )}
          </EmptyState>
        }
        renderItem={(board) => <PublicBoardCard board={board} hasOwner />}
      />
    </>
  );
}
