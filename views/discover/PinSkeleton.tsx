// Pin detail while its pin loads.
import { YStack } from 'tamagui';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';

export function PinSkeleton() {
  return (
    <Skeleton>
      <YStack gap="$lg" paddingHorizontal="$lg">
        <SkeletonBlock aspectRatio={1.4} borderRadius="$sheet" />
        <SkeletonBlock width="70%" height="$chip" />
        <SkeletonLine width="55%" />
        <SkeletonBlock height="$preview" borderRadius="$card" />
      </YStack>
    </Skeleton>
  );
}
