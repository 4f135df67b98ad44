// One listing in the cart. A tap opens the sheet that changes its quantity or removes it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { YStack } from 'tamagui';
import { useRemoveCartItemMutation, useSetCartQuantityMutation, type CartItem } from '../../api/generated';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { Stepper } from '../../components/Stepper';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRequestToast } from '../../hooks/useRequestToast';
import { formatPrice, joinDetails, preventWrapping } from '../../utils/format';
import { explainChanges, toLineItem } from './cartItems';
import { LineItem } from './lineItems';

interface CartItemFormProps {
  item: CartItem;
  onClose: () => void;
  onSave: (quantity: number) => void;
  onRemove: () => void;
}

function CartItemForm({
  item: { listing, unitCents, maxQuantity, purchaseQuantity },
  onClose,
  onSave,
  onRemove,
}: CartItemFormProps) {
  const navigation = useNavigation();
  const [quantity, setQuantity] = useState(purchaseQuantity);
  const closeThen = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <SheetContent
      title={listing.pin.name}
      subtitle={joinDetails(
        `${formatPrice(unitCents, listing.currency)} each`,
        preventWrapping(`${maxQuantity} available`),
      )}
      leading={<Thumbnail url={listing.thumbnailUrl} />}
      footer={
        <ButtonRow>
          <SubmitButton label="Remove" variant="danger" flexGrow={1} onPress={closeThen(onRemove)} />
          {maxQuantity > 0 && (
            <SubmitButton label="Save" flexGrow={4} onPress={closeThen(() => onSave(quantity))} />
          )}
        </ButtonRow>
      }
    >
      {maxQuantity > 0 && (
        <Stepper label="Quantity" value={quantity} min={1} max={maxQuantity} onChange={setQuantity} />
      )}
      <RowGroup>
        <ListRow
          icon="pricetag-outline"
          label="View listing"
          onPress={closeThen(() => navigation.navigate('Listing', { listingId: listing.id }))}
        />
      </RowGroup>
    </SheetContent>
  );
}

export function CartItemRow({ item }: { item: CartItem }) {
  const { id: listingId, pin, currency } = item.listing;
  const [setCartQuantity] = useSetCartQuantityMutation();
  const [removeCartItem] = useRemoveCartItemMutation();
  const reportRequest = useRequestToast();
  const sheet = useDisclosure();
  const explanation = explainChanges(item);

  const saveQuantity = (quantity: number) =>
    void reportRequest(setCartQuantity({ listingId, body: { quantity } }));
  function removeItem() {
    const action =
      item.purchaseQuantity > 0
        ? { label: 'Undo', onPress: () => saveQuantity(item.purchaseQuantity) }
        : undefined;
    void reportRequest(removeCartItem({ listingId }), { message: `Removed ${pin.name}`, action });
  }

  return (
    <YStack gap="$sm">
      <Touchable
        label={`Edit ${pin.name}, quantity ${item.purchaseQuantity}, ${formatPrice(item.unitCents, currency)} each`}
        onPress={sheet.open}
      >
        <LineItem item={toLineItem(item)} currency={currency}>
          {' · '}
          <Text variant="caption" weight="semibold" color="$link">
            Edit
          </Text>
        </LineItem>
      </Touchable>
      {explanation && (
        <Notice
          tone="warning"
          message={explanation}
          action={item.maxQuantity === 0 ? { label: 'Remove', onPress: removeItem } : undefined}
        />
      )}
      <Sheet {...sheet.sheetProps}>
        <CartItemForm
          item={item}
          onClose={sheet.sheetProps.onClose}
          onSave={saveQuantity}
          onRemove={removeItem}
        />
      </Sheet>
    </YStack>
  );
}
