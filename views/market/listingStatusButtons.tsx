// The seller's Pause or Resume and Delete buttons, on a listing and in its form.
import { useDeleteListingMutation, useSetListingStatusMutation, type Listing } from '../../api/generated';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SubmitButton } from '../../components/SubmitButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRequestToast } from '../../hooks/useRequestToast';

export function PauseListingButton({ listing }: { listing: Listing }) {
  const [setListingStatus, { isLoading }] = useSetListingStatusMutation();
  const reportRequest = useRequestToast();
  const isPaused = listing.status === 'paused';

  function toggleStatus() {
    const request = setListingStatus({
      listingId: listing.id,
      body: { status: isPaused ? 'active' : 'paused' },
    });
    void reportRequest(request, { message: isPaused ? 'Back in the Market' : 'Listing paused' });
  }

  return (
    <SubmitButton
      label={isPaused ? 'Resume' : 'Pause'}
      variant="secondary"
      flex={1}
      paddingHorizontal="$sm"
      disabled={isLoading}
      onPress={toggleStatus}
    />
  );
}

export function DeleteListingButton({ listingId, onDeleted }: { listingId: string; onDeleted: () => void }) {
  const [deleteListing, { isLoading }] = useDeleteListingMutation();
  const reportRequest = useRequestToast();
  const confirmation = useDisclosure();

  async function confirmDeletion() {
    if (await reportRequest(deleteListing({ listingId }), { message: 'Listing deleted' })) onDeleted();
  }

  return (
    <>
      <SubmitButton
        label="Delete"
        variant="danger"
        flex={1}
        paddingHorizontal="$sm"
        disabled={isLoading}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        title="Delete this listing?"
        message="Its photos and comments go with it. Your collection and any orders stay as they are."
        confirmLabel="Delete listing"
        onConfirm={() => void confirmDeletion()}
      />
    </>
  );
}
