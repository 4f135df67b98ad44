// The address and the summary of one order. The server prices the order again for each destination.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { YStack } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useCreateOrderMutation, useGetCartQuery, type Cart, type CartGroup } from '../../api/generated';
import { AddressFields, createEmptyAddress } from '../../components/AddressFields';
import { AddressText } from '../../components/AddressText';
import { Card } from '../../components/Card';
import { CollectorLine } from '../../components/CollectorLine';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footer } from '../../components/Footer';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { getCountryName } from '../../utils/countries';
import { formatPrice } from '../../utils/format';
import { explainChanges, toLineItem } from './cartItems';
import { LineItem, Totals } from './lineItems';
import { useProcessorPage } from './useProcessorPage';

function CheckoutSummary({ group }: { group: CartGroup }) {
  return (
    <Card gap="$md">
      <CollectorLine
        collector={group.seller}
        caption={`Ships from ${getCountryName(group.seller.country)}`}
      />
      {group.items.map((item) => {
        const explanation = explainChanges(item);
        return (
          <YStack key={item.listing.id} gap="$sm">
            <LineItem item={toLineItem(item)} currency={group.currency} />
            {explanation && <Notice tone="warning" message={explanation} />}
          </YStack>
        );
      })}
      {group.items.some((item) => item.purchaseQuantity > 0) && <Totals {...group} />}
    </Card>
  );
}

function findObstacle(group: CartGroup | undefined, country: string): string | null {
  if (!group?.items.some((item) => item.purchaseQuantity > 0))
    return 'Nothing from this seller is available now. You haven’t been charged.';
  return group.shippingCents === null
    ? `${group.seller.displayName} doesn’t ship to ${getCountryName(country)}.`
    : null;
}

export function CheckoutForm({ cart, sellerId }: { cart: Cart; sellerId: string }) {
  const navigation = useNavigation();
  const openProcessorPage = useProcessorPage();
  const [rememberedAddress, setRememberedAddress] = useState(cart.lastAddress);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: cart.lastAddress ?? createEmptyAddress(cart.destination),
  });
  const country = useWatch({ control, name: 'country' });
  const quote = useGetCartQuery({ destination: country }, ALWAYS_REFETCH);
  const group = (quote.data ?? cart).groups.find((candidate) => candidate.seller.id === sellerId);
  const obstacle = findObstacle(group, country);
  const [createOrder, { data: order, error, isLoading }] = useCreateOrderMutation();

  // Leaving waits for the render that turns the discard guard off.
  useEffect(() => {
    if (order) navigation.dispatch(StackActions.replace('Order', { orderId: order.id }));
  }, [order, navigation]);

  const submitForm = handleSubmit(async (address) => {
    if (!group) return;
    const { data } = await createOrder({
      checkout: { sellerId, address, expectedTotalCents: group.totalCents },
    });
    if (data?.paymentUrl) void openProcessorPage(data.paymentUrl);
  });

  return (
    <>
      <ScrollBody>
        <YStack gap={rememberedAddress ? 0 : '$md'}>
          <SectionHeader
            title="Ship to"
            action={
              rememberedAddress ? { label: 'Change', onPress: () => setRememberedAddress(null) } : undefined
            }
          />
          {rememberedAddress ? (
            <Card>
              <AddressText address={rememberedAddress} />
            </Card>
          ) : (
            <AddressFields control={control} />
          )}
        </YStack>
        {group && <CheckoutSummary group={group} />}
        <Text variant="caption" secondary>
          Your pins are held for 30 minutes while you pay. The seller sees your address once you’ve paid, and
          you’re refunded if they don’t ship within 14 days.
        </Text>
      </ScrollBody>
      <Footer>
        <OfflineNotice />
        {obstacle ? (
          <Notice tone="warning" message={obstacle} />
        ) : (
          <ErrorNotice error={error ?? quote.error} onRetry={error ? undefined : quote.refetch} />
        )}
        <SubmitButton
          icon="lock-closed"
          label={
            group && !obstacle
              ? `Continue to pay ${formatPrice(group.totalCents, group.currency)}`
              : 'Continue to pay'
          }
          disabled={obstacle !== null || !quote.currentData}
          isLoading={isLoading}
          onPress={() => void submitForm()}
        />
      </Footer>
      <DiscardGuard isActive={formState.isDirty && !order} />
    </>
  );
}
