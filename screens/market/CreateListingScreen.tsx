// Lists a pin that I own.
import { useGetSellerSettingsQuery } from '../../api/generated';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { RowsSkeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { selectCachedPin, selectOwnedRows } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { createEmptyDraft } from '../../views/market/listingDraft';
import { ListingForm } from '../../views/market/ListingForm';

export function CreateListingScreen({ route, navigation }: ScreenProps<'CreateListing'>) {
  const { pinId } = route.params;
  const pin = useAppSelector((state) => selectCachedPin(state, pinId));
  const [bestRow] = useAppSelector((state) => selectOwnedRows(state, pinId));
  const settingsQuery = useGetSellerSettingsQuery(undefined, useSkipForGuest());
  return (
    <AccountScreen title="New listing">
      <QueryView query={settingsQuery} skeleton={<RowsSkeleton />}>
        {(settings) =>
          pin && bestRow ? (
            <ListingForm
              pin={pin}
              settings={settings}
              initialDraft={createEmptyDraft(bestRow.condition, settings.canSell)}
              onSaved={(listingId) => navigation.replace('Listing', { listingId })}
            />
          ) : (
            <EmptyState
              title="That pin isn’t in your collection"
              message="A listing starts from a pin that you own."
            >
              <Button
                label="Choose a pin"
                variant="secondary"
                onPress={() => navigation.replace('ChooseListingPin')}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </AccountScreen>
  );
}
