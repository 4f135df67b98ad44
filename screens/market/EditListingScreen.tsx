// Edits, pauses or deletes my listing.
import { XStack } from 'tamagui';
import { useGetListingQuery, useGetSellerSettingsQuery } from '../../api/generated';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { QueryView } from '../../components/QueryView';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { createDraftFromListing } from '../../views/market/listingDraft';
import { ListingForm } from '../../views/market/ListingForm';
import { DeleteListingButton, PauseListingButton } from '../../views/market/listingStatusButtons';

export function EditListingScreen({ route, navigation }: ScreenProps<'EditListing'>) {
  const { listingId } = route.params;
  const listingQuery = useGetListingQuery({ listingId });
  const settingsQuery = useGetSellerSettingsQuery(undefined, useSkipForGuest());
  return (
    <AccountScreen title="Edit listing">
      <QueryView query={listingQuery} subject="listing" skeleton={<RowsSkeleton />}>
        {(listing) => (
          <QueryView query={settingsQuery} skeleton={<RowsSkeleton />}>
            {(settings) => (
              <ListingForm
                pin={listing.pin}
                listingId={listingId}
                settings={settings}
                initialDraft={createDraftFromListing(listing)}
                onSaved={() => navigation.goBack()}
              >
                <XStack gap="$sm">
                  {/* The listing's own screen lies under this one, and has nothing left to show. */}
                  <DeleteListingButton listingId={listingId} onDeleted={() => navigation.pop(2)} />
                  <PauseListingButton listing={listing} />
                </XStack>
              </ListingForm>
            )}
          </QueryView>
        )}
      </QueryView>
    </AccountScreen>
  );
}
