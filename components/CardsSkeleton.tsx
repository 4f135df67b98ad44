// The skeleton of a list of cards that each show a collector above a row of pins.
import { XStack } from 'tamagui';
import { Card } from './Card';
import { Skeleton, SkeletonBlock, SkeletonLine } from './Skeleton';

const SKELETON_INDEXES = [0, 1, 2];

export function CardsSkeleton() {
  return (
    <Skeleton>
      {SKELETON_INDEXES.map((cardIndex) => (
        <Card key={cardIndex} gap="$md" marginHorizontal="$lg" marginBottom="$md" padding="$md">
          <XStack alignItems="center" gap="$md">
            <SkeletonBlock width="$chip" height="$chip" borderRadius="$pill" />
            <SkeletonLine width="50%" />
          </XStack>
          <XStack gap="$sm">
            {SKELETON_INDEXES.map((tileIndex) => (
              <SkeletonBlock key={tileIndex} flex={1} aspectRatio={1} />
            ))}
          </XStack>
        </Card>
      ))}
    </Skeleton>
  );
}
