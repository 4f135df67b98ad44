// Discover's row of the latest releases.
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';
import { useListPinsQuery } from '../../api/generated';
import { ScrollRow } from '../../components/ScrollRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { isComingSoon } from '../../utils/dates';
import { RELEASE_ASPECT_RATIO, ReleaseCard } from './ReleaseCard';

const RELEASE_COUNT = 12;
const CARD_WIDTH = 236;

function ReleasesSkeleton() {
  return (
    <Skeleton>
      <XStack gap="$md" paddingHorizontal="$lg" paddingBottom="$lg" overflow="hidden">
        {[0, 1].map((index) => (
          <YStack key={index} width={CARD_WIDTH} gap="$md">
            <SkeletonBlock aspectRatio={RELEASE_ASPECT_RATIO} borderRadius="$card" />
            <SkeletonLine width="70%" />
            <SkeletonLine width="45%" />
          </YStack>
        ))}
      </XStack>
    </Skeleton>
  );
}

export function NewReleases() {
  const navigation = useNavigation();
  const { now } = useServices();
  const { data, isLoading } = useListPinsQuery({ sort: 'newest', limit: RELEASE_COUNT });
  const datedPins = data?.items.filter((pin) => pin.releaseDate !== null) ?? [];
  const upcomingPins = datedPins.filter((pin) => isComingSoon(pin.releaseDate, now()));
  // What is out now leads; announced pins follow, soonest first.
  const pins = [...datedPins.slice(upcomingPins.length), ...upcomingPins.reverse()];
  if (!isLoading && pins.length === 0) return null;
  return (
    <>
      <SectionHeader
        isInset
        title="New releases"
        action={{ label: 'See all', onPress: () => navigation.navigate('NewReleases') }}
      />
      {isLoading ? (
        <ReleasesSkeleton />
      ) : (
        <ScrollRow gap="md" snapToInterval={CARD_WIDTH + SPACE.md} decelerationRate="fast">
          {pins.map((pin, index) => (
            <ReleaseCard key={pin.id} pin={pin} index={index} width={CARD_WIDTH} />
          ))}
        </ScrollRow>
      )}
    </>
  );
}
