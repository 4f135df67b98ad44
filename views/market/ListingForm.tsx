// The form that creates or edits a listing.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View, XStack } from 'tamagui';
import {
  useCreateListingMutation,
  useListOwnListingsQuery,
  useUpdateListingMutation,
  type Pin,
  type SellerSettings,
} from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Footer } from '../../components/Footer';
import { FormTextField } from '../../components/FormTextField';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { SubmitButton } from '../../components/SubmitButton';
import { useToast } from '../../hooks/useToast';
import { selectOwnedRows } from '../../store/collection/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { syncCollection } from '../../store/sync/connectCollection';
import { CONDITION_LABELS, listChoices } from '../../utils/collectionLabels';
import { formatEstimate } from '../../utils/format';
import { LinkedPinCard } from './LinkedPinCard';
import { createListingInput, validateQuantity, type ListingDraft } from './listingDraft';
import { ListingPhotosField } from './ListingPhotosField';
import { PriceField } from './PriceField';
import { ShippingRow } from './ShippingRow';
import { useListingDraft } from './useListingDraft';

const KIND_LABELS = { sale: 'For sale', trade: 'For trade', both: 'Both' };

interface ListingFormProps {
  pin: Pin;
  /** Set when editing. */
  listingId?: string;
  settings: SellerSettings;
  initialDraft: ListingDraft;
  onSaved: (listingId: string) => void;
  /** Shown under the fields. */
  children?: ReactNode;
}

function describeMarketValue({ marketValue }: Pin): string {
  if (!marketValue) return 'No value data for this pin.';
  const { medianCents, lowCents, highCents, currency } = marketValue;
  const [median, low, high] = [medianCents, lowCents, highCents].map((cents) =>
    formatEstimate(cents, currency),
  );
  return `Median ${median}, from ${low} to ${high}.`;
}

export function ListingForm({ pin, listingId, settings, initialDraft, onSaved, children }: ListingFormProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { form, isRestored, deleteDraft, discardDraft } = useListingDraft(listingId ?? pin.id, initialDraft);
  const { control, handleSubmit, formState } = form;
  const [kind, condition] = useWatch({ control, name: ['kind', 'condition'] });
  const ownedRows = useAppSelector((state) => selectOwnedRows(state, pin.id));
  const ownedQuantity = ownedRows.find((row) => row.condition === condition)?.quantity ?? 0;
  const existingListing = useListOwnListingsQuery({ pinId: pin.id }).currentData?.items.find(
    (listing) => listing.id !== listingId && listing.condition === condition && listing.status !== 'sold',
  );
  const [createListing, creation] = useCreateListingMutation();
  const [updateListing, update] = useUpdateListingMutation();
  const isForSale = kind !== 'trade';

  const submitForm = handleSubmit(async (draft) => {
    if (isForSale && !settings.shipping) {
      showToast({ message: 'Set your shipping fee first. Your draft is saved.' });
      return navigation.navigate('ShippingSettings');
    }
    // The server must have the pin before it can list it.
    await dispatch(syncCollection());
    const listingInput = createListingInput(pin.id, draft);
    const { data } = await (listingId
      ? updateListing({ listingId, listingInput })
      : createListing({ listingInput }));
    if (!data) return;
    deleteDraft();
    onSaved(data.id);
    showToast({ message: listingId ? 'Changes saved' : 'Your pin is in the Market' });
  });

  return (
    <>
      <ScrollBody>
        {isRestored && (
          <Notice
            tone="muted"
            icon="document-text-outline"
            message="Your draft is back."
            action={{ label: 'Start over', onPress: discardDraft }}
          />
        )}
        {existingListing && !creation.isSuccess && (
          <Notice
            tone="warning"
            message="You already have a listing for this copy."
            action={{
              label: 'Open it',
              onPress: () => navigation.navigate('Listing', { listingId: existingListing.id }),
            }}
          />
        )}
        <LinkedPinCard pin={pin} />
        <ListingPhotosField form={form} />
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <ChoiceChips
              label="Type"
              choices={listChoices(KIND_LABELS).filter(({ value }) => settings.canSell || value === 'trade')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {!settings.canSell && (
          <Notice message="We can’t send payouts to your country yet, so your listings are for trade only." />
        )}
        <XStack gap="$md">
          {isForSale && (
            <View flex={3}>
              <PriceField
                control={control}
                name="price"
                label="Price"
                hint={describeMarketValue(pin)}
                currency={settings.currency}
                minCents={1}
                maxCents={LIMITS.priceCents}
              />
            </View>
          )}
          <View flex={2}>
            <FormTextField
              control={control}
              name="quantity"
              label="Quantity"
              hint={`You own ${ownedQuantity}.`}
              inputMode="numeric"
              maxLength={String(LIMITS.ownedQuantity).length}
              rules={{ validate: (text) => validateQuantity(text, ownedQuantity) }}
            />
          </View>
        </XStack>
        <Controller
          control={control}
          name="condition"
          render={({ field }) => (
            <ChoiceChips
              label="Condition of your copy"
              choices={ownedRows.map((row) => ({
                value: row.condition,
                label: CONDITION_LABELS[row.condition],
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description (optional)"
          placeholder="Backer card, scratches, where it came from…"
          multiline
          maxLength={LIMITS.listingDescriptionLength}
        />
        {isForSale && (
          <RowGroup>
            <ShippingRow settings={settings} />
          </RowGroup>
        )}
        {children}
      </ScrollBody>
      <Footer>
        <OfflineNotice detail="Your draft is saved." />
        <ErrorNotice error={creation.error ?? update.error} />
        <SubmitButton
          label={listingId ? 'Save changes' : 'Save listing'}
          isLoading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </Footer>
    </>
  );
}
