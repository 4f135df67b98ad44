// The Market tab: listings for sale, for trade and from my wishlist, and the way to my cart, orders and listings.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View, XStack } from 'tamagui';
import { useGetMarketSummaryQuery, type MarketSegment } from '../../api/generated';
import { GuestState } from '../../components/GuestState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { TabHeader } from '../../components/TabHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRefetchOnCollectionChange } from '../../hooks/useRefetchOnCollectionChange';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences, updatePreferences } from '../../store/preferences';
import { selectProfile } from '../../store/session';
import { CartButton } from '../../views/market/CartButton';
import { ListingGrid } from '../../views/market/ListingGrid';
import { MarketEmptyState } from '../../views/market/MarketEmptyState';

export function MarketScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireAccount = useRequireAccount();
  const isGuest = !useAppSelector(selectProfile);
  const filters = useAppSelector((state) => selectPreferences(state).marketFilters);
  const summary = useGetMarketSummaryQuery().data;
  const [segment, setSegment] = useState<MarketSegment>('sale');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  useRefetchOnCollectionChange('market');

  function openOrders() {
    requireAccount(() =>
      navigation.navigate('Orders', { role: summary?.unshippedSaleCount ? 'seller' : 'buyer' }),
    );
  }

  return (
    <Screen>
      <TabHeader title="Market">
        <IconButton
          icon="add"
          label="List a pin"
          onPress={() => requireAccount(() => navigation.navigate('ChooseListingPin'))}
        />
        <CartButton />
      </TabHeader>
      <XStack alignItems="center" gap={6} paddingHorizontal="$lg" paddingVertical="$xs">
        <View flex={1}>
          <SearchField label="Search listings" value={text} onChangeText={setText} />
        </View>
        <IconButton
          icon="receipt-outline"
          label="Orders"
          count={summary?.unshippedSaleCount}
          onPress={openOrders}
        />
        <IconButton
          icon="storefront-outline"
          label="My listings"
          onPress={() => requireAccount(() => navigation.navigate('MyListings'))}
        />
      </XStack>
      <Segments
        value={segment}
        onChange={setSegment}
        segments={[
          { value: 'sale', label: 'For sale' },
          { value: 'trade', label: 'For trade' },
          { value: 'iso', label: 'My ISO matches', count: summary?.isoMatchCount || undefined },
        ]}
      />
      {segment === 'iso' && isGuest ? (
        <ScrollBody isFullBleed>
          <GuestState
            pin="owl"
            material="green"
            title="Let the pins find you"
            message="Sign in and keep a wishlist. Listings of those pins appear here."
          />
        </ScrollBody>
      ) : (
        <ListingGrid
          key={segment}
          args={{ segment, query: query || undefined }}
          filters={filters}
          onFiltersChange={(marketFilters) => dispatch(updatePreferences({ marketFilters }))}
          empty={<MarketEmptyState segment={segment} query={query} />}
        />
      )}
    </Screen>
  );
}
