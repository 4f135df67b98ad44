// My active, paused and sold listings, with my shipping fees and payouts.
import { useState } from 'react';
import { YStack } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useGetSellerSettingsQuery } from '../../api/generated';
import { useOwnListingPagesInfiniteQuery } from '../../api/marketPages';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListingCard } from '../../components/ListingCard';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../navigation/types';
import { listChoices } from '../../utils/collectionLabels';
import { ShippingRow } from '../../views/market/ShippingRow';

const STATUS_LABELS = { active: 'Active', paused: 'Paused', sold: 'Sold' };

export function MyListingsScreen({ navigation }: ScreenProps<'MyListings'>) {
  const [status, setStatus] = useState<keyof typeof STATUS_LABELS>('active');
  const guestOptions = useSkipForGuest();
  const query = useOwnListingPagesInfiniteQuery({ status }, { ...ALWAYS_REFETCH, ...guestOptions });
  const settings = useGetSellerSettingsQuery(undefined, guestOptions).data;
  const listPin = () => navigation.navigate('ChooseListingPin');
  return (
    <AccountScreen
      title="My listings"
      headerButtons={<IconButton icon="add" label="List a pin" onPress={listPin} />}
    >
      <PagedList
        query={{ ...query, data: query.currentData }}
        numColumns={2}
        renderItem={(listing) => <ListingCard listing={listing} showsOwnBadge={false} />}
        header={
          <YStack gap="$sm" paddingBottom="$sm">
            {settings?.canSell !== false && (
              <YStack paddingHorizontal="$lg">
                <RowGroup>
                  <ShippingRow settings={settings} />
                  <ListRow
                    icon="wallet-outline"
                    label="Payouts"
                    onPress={() => navigation.navigate('Payouts')}
                  />
                </RowGroup>
              </YStack>
            )}
            <Segments segments={listChoices(STATUS_LABELS)} value={status} onChange={setStatus} />
          </YStack>
        }
        empty={
          <EmptyState
            icon="pricetag-outline"
            pin="carousel"
            title={`No ${status} listings`}
            message="Sell or trade your doubles with collectors anywhere."
          >
            <Button label="List a pin" onPress={listPin} />
          </EmptyState>
        }
      />
    </AccountScreen>
  );
}
