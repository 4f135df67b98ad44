// A listing's main action: Message seller and Add to cart for a buyer; Edit, Pause and Delete for its seller.
import { useNavigation } from '@react-navigation/native';
import { useSetCartQuantityMutation, type ListingDetail } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Footer } from '../../components/Footer';
import { Notice, OfflineNotice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { useRequestToast } from '../../hooks/useRequestToast';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useStartConversation } from '../../hooks/useStartConversation';
import { playImpactHaptic } from '../../services/haptics';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { DeleteListingButton, PauseListingButton } from './listingStatusButtons';

/** The narrow padding keeps both labels on one line at 320 points. */
const BUTTON_STYLE = { flexGrow: 1, flexShrink: 1, paddingHorizontal: '$sm' } as const;

function explainUnavailability({ status, availableQuantity }: ListingDetail): string | null {
  if (status === 'sold') return 'This one has been sold.';
  if (status === 'paused') return 'The seller has paused this listing.';
  return availableQuantity === 0 ? 'Held for a checkout or a trade. It may come back.' : null;
}

function BuyerActions({ listing }: { listing: ListingDetail }) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const reportRequest = useRequestToast();
  const [setCartQuantity, { isLoading }] = useSetCartQuantityMutation();
  const { startConversation, isStarting } = useStartConversation();
  const explanation = explainUnavailability(listing);

  async function addToCart() {
    const request = setCartQuantity({ listingId: listing.id, body: { quantity: 1 } });
    if (await reportRequest(request, { message: 'Added to your cart' })) playImpactHaptic();
  }

  const isInCart = listing.cartQuantity > 0 && listing.status === 'active';
  const isTradeOnly = listing.kind === 'trade' && !explanation;

  function renderMainButton() {
    if (isInCart)
      return <Button label="View in cart" {...BUTTON_STYLE} onPress={() => navigation.navigate('Cart')} />;
    if (explanation) {
      return (
        <Button
          label="Other listings"
          {...BUTTON_STYLE}
          onPress={() => navigation.navigate('PinListings', { pinId: listing.pin.id })}
        />
      );
    }
    return (
      <SubmitButton
        label="Add to cart"
        {...BUTTON_STYLE}
        isLoading={isLoading}
        onPress={() => requireAccount(() => void addToCart())}
      />
    );
  }

  return (
    <>
      {explanation && !isInCart && <Notice tone="muted" message={explanation} />}
      {isTradeOnly && <Notice icon="swap-horizontal" message="Offered for trade, not for sale." />}
      <ButtonRow>
        <SubmitButton
          label="Message seller"
          variant={isTradeOnly ? 'primary' : 'secondary'}
          {...BUTTON_STYLE}
          disabled={isStarting}
          onPress={() => startConversation(listing.seller.id, { type: 'listing', listing })}
        />
        {!isTradeOnly && renderMainButton()}
      </ButtonRow>
    </>
  );
}

function SellerActions({ listing }: { listing: ListingDetail }) {
  const navigation = useNavigation();
  const isSold = listing.status === 'sold';
  return (
    <>
      {listing.status === 'paused' && (
        <Notice tone="muted" icon="pause" message="Paused. It doesn’t show in the Market." />
      )}
      <ButtonRow>
        <DeleteListingButton listingId={listing.id} onDeleted={() => navigation.goBack()} />
        {isSold ? (
          <Button
            label="See your sales"
            {...BUTTON_STYLE}
            onPress={() => navigation.navigate('Orders', { role: 'seller' })}
          />
        ) : (
          <>
            <PauseListingButton listing={listing} />
            <Button
              label="Edit"
              flex={1}
              onPress={() => navigation.navigate('EditListing', { listingId: listing.id })}
            />
          </>
        )}
      </ButtonRow>
    </>
  );
}

export function ListingFooter({ listing }: { listing: ListingDetail }) {
  const isOwn = useAppSelector(selectAccountId) === listing.seller.id;
  return (
    <Footer>
      <OfflineNotice />
      {isOwn ? <SellerActions listing={listing} /> : <BuyerActions listing={listing} />}
    </Footer>
  );
}
