// The collectors who have for trade what I wish for, with a country filter and the way to my trades.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { XStack, YStack } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useGetSharingSettingsQuery, useUpdateSharingSettingsMutation } from '../../api/generated';
import { useTradeMatchPagesInfiniteQuery } from '../../api/tradePages';
import { useRefetchOnCollectionChange } from '../../hooks/useRefetchOnCollectionChange';
import { useRequestToast } from '../../hooks/useRequestToast';
import { getCountryName } from '../../utils/countries';
import { useSkipForGuest } from '../AccountScreen';
import { Button } from '../Button';
import { CardsSkeleton } from '../CardsSkeleton';
import { Chip } from '../Chip';
import { CountryFilterChip } from '../CountryFilterChip';
import { EmptyState } from '../EmptyState';
import { GuestState } from '../GuestState';
import { Notice } from '../Notice';
import { PagedList } from '../PagedList';
import { ScrollBody } from '../ScrollBody';
import { TradeMatchCard } from './TradeMatchCard';

function ShareWishlistInvitation() {
  const settings = useGetSharingSettingsQuery().data;
  const [updateSettings] = useUpdateSharingSettingsMutation();
  const reportRequest = useRequestToast();
  if (!settings || settings.isWishlistShared) return null;
  const shareWishlist = () =>
    void reportRequest(updateSettings({ body: { isWishlistShared: true } }), {
      message: 'Your wishlist is shared',
    });
  return (
    <Notice
      icon="star-outline"
      message="Share your wishlist to get offers."
      action={{ label: 'Share', onPress: shareWishlist }}
    />
  );
}

function MatchList() {
  const navigation = useNavigation();
  const [country, setCountry] = useState<string>();
  const query = useTradeMatchPagesInfiniteQuery({ country }, ALWAYS_REFETCH);
  useRefetchOnCollectionChange('social');
  return (
    <PagedList
      query={query}
      header={
        <YStack gap="$xs" paddingHorizontal="$lg" paddingBottom="$sm">
          <XStack justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
            <CountryFilterChip value={country} onChange={setCountry} />
            <Chip label="My trades" icon="swap-horizontal" onPress={() => navigation.navigate('Trades')} />
          </XStack>
          <ShareWishlistInvitation />
        </YStack>
      }
      skeleton={<CardsSkeleton />}
      renderItem={(match) => <TradeMatchCard match={match} />}
      empty={
        <EmptyState
          icon="swap-horizontal"
          pin="ghost"
          material="plum"
          title={country ? `No matches in ${getCountryName(country)}` : 'No matches yet'}
          message="When someone has a pin from your wishlist for trade, they show up here."
        >
          {country ? (
            <Button label="Show all countries" onPress={() => setCountry(undefined)} />
          ) : (
            <Button label="Find pins to wish for" onPress={() => navigation.navigate('Search')} />
          )}
        </EmptyState>
      }
    />
  );
}

export function TradeMatchesSegment() {
  return useSkipForGuest().skip ? (
    <ScrollBody isFullBleed>
      <GuestState
        pin="ghost"
        material="plum"
        title="Find your next trade"
        message="Sign in to see who has the pins on your wishlist."
      />
    </ScrollBody>
  ) : (
    <MatchList />
  );
}
