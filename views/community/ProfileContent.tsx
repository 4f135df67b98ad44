// A profile with its segments. The owner sees the same lists as everyone else.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { YStack } from 'tamagui';
import type { CollectorProfile } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { TradeMatchBanner } from '../../components/trades/TradeMatchBanner';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { shortenName } from '../../utils/collectorLabels';
import { OwnerActions, VisitorActions } from './ProfileActions';
import { ProfileBoards, ProfileListings, ProfilePins } from './ProfileLists';
import { ProfileSummary } from './ProfileSummary';

const SEGMENTS = [
  {
    value: 'boards',
    label: 'Boards',
    icon: 'grid-outline',
    emptyTitle: 'No public boards',
    ownerHint: 'Make a board public in Collection to show it here.',
    ownerTab: 'Collection',
  },
  {
    value: 'trade',
    label: 'For trade',
    icon: 'swap-horizontal',
    emptyTitle: 'Nothing for trade',
    ownerHint: 'Mark a spare pin for trade to show it here.',
    ownerTab: 'Collection',
  },
  {
    value: 'listings',
    label: 'Listings',
    icon: 'pricetag-outline',
    emptyTitle: 'No listings',
    ownerHint: 'Pins that you list in the Market show here.',
    ownerTab: 'Market',
  },
  {
    value: 'collection',
    label: 'Collection',
    icon: 'albums-outline',
    emptyTitle: 'No shared pins',
    ownerHint: 'Pins that you own and haven’t hidden show here.',
    ownerTab: 'Collection',
  },
  {
    value: 'wishlist',
    label: 'Wishlist',
    icon: 'star-outline',
    emptyTitle: 'No wishes',
    ownerHint: 'Pins that you wish for show here.',
    ownerTab: 'Discover',
  },
] as const;

export function ProfileContent({ profile, isOwn }: { profile: CollectorProfile; isOwn: boolean }) {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const [selectedValue, setSelectedValue] = useState<string>('boards');
  const [isPreview, setIsPreview] = useState(false);
  const segments = SEGMENTS.filter(
    ({ value }) =>
      (value !== 'collection' || profile.isCollectionShared) &&
      (value !== 'wishlist' || profile.isWishlistShared),
  );
  const { value, icon, emptyTitle, ownerHint, ownerTab } =
    segments.find((segment) => segment.value === selectedValue) ?? SEGMENTS[0];
  const isOwnerView = isOwn && !isPreview;

  const listProps = {
    collectorId: profile.id,
    header: (
      <YStack gap="$sm" paddingBottom="$sm">
        <YStack gap="$md" paddingHorizontal="$lg">
          {isPreview && (
            <Notice
              icon="eye-outline"
              message="This is what other collectors see."
              action={{ label: 'Done', onPress: () => setIsPreview(false) }}
            />
          )}
          <ProfileSummary profile={profile} isOwn={isOwnerView} />
          {isOwnerView ? (
            <OwnerActions profile={profile} onPreview={() => setIsPreview(true)} />
          ) : (
            <VisitorActions profile={profile} disabled={isPreview} />
          )}
          {!isOwn && <TradeMatchBanner collectorId={profile.id} />}
        </YStack>
        <Segments
          segments={segments}
          value={value}
          onChange={setSelectedValue}
          isStacked={isNarrowWindow && segments.length === SEGMENTS.length}
        />
      </YStack>
    ),
    empty: (
      <EmptyState
        icon={icon}
        title={emptyTitle}
        message={
          isOwnerView ? ownerHint : `${shortenName(profile.displayName)} hasn’t shared anything here yet.`
        }
      >
        {isOwnerView && (
          <Button
            label={`Go to ${ownerTab}`}
            variant="secondary"
            onPress={() => navigation.navigate('Tabs', { screen: ownerTab }, { pop: true })}
          />
        )}
      </EmptyState>
    ),
  };
  if (value === 'boards') return <ProfileBoards {...listProps} />;
  if (value === 'listings') return <ProfileListings {...listProps} />;
  return <ProfilePins key={value} list={value} {...listProps} />;
}
