// Sets a seller's domestic fee and, optionally, an international one.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSaveShippingFeesMutation, type SellerSettings } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footer } from '../../components/Footer';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { SubmitButton } from '../../components/SubmitButton';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useDestination } from '../../hooks/useDestination';
import { getCountryName } from '../../utils/countries';
import { formatPriceInput, parsePriceInput } from '../../utils/priceInput';
import { PriceField } from './PriceField';

export function ShippingForm({ settings: { shipping, currency, canSell } }: { settings: SellerSettings }) {
  const navigation = useNavigation();
  const countryName = getCountryName(useDestination());
  const [saveShippingFees, { isLoading, isSuccess, error }] = useSaveShippingFeesMutation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      domestic: formatPriceInput(shipping?.domesticCents),
      international: formatPriceInput(shipping?.internationalCents),
      shipsAbroad: typeof shipping?.internationalCents === 'number',
    },
  });
  const { field: abroadField } = useController({ control, name: 'shipsAbroad' });

  // Leaving waits for the render that turns the discard guard off.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const submitForm = handleSubmit(({ domestic, international, shipsAbroad }) =>
    saveShippingFees({
      shippingFees: {
        domesticCents: parsePriceInput(domestic) ?? 0,
        internationalCents: shipsAbroad ? parsePriceInput(international) : null,
      },
    }),
  );
  const fieldProps = {
    control,
    currency,
    maxCents: LIMITS.shippingCents,
    hint: 'Enter 0 for free shipping.',
  };

  return (
    <>
      <ScrollBody>
        <Text secondary>Buyers pay this once per order, however many of your pins are in it.</Text>
        {!canSell && (
          <Notice
            message={`We can’t send payouts to ${countryName} yet, so your listings are for trade only.`}
          />
        )}
        <PriceField {...fieldProps} name="domestic" label={`Within ${countryName}`} />
        <RowGroup>
          <SwitchRow
            icon="globe-outline"
            label="Ship to other countries"
            value={abroadField.value}
            onChange={abroadField.onChange}
          />
        </RowGroup>
        {abroadField.value && <PriceField {...fieldProps} name="international" label="To other countries" />}
      </ScrollBody>
      <Footer>
        <OfflineNotice />
        <ErrorNotice error={error} />
        <SubmitButton label="Save fees" isLoading={isLoading} onPress={() => void submitForm()} />
      </Footer>
      <DiscardGuard isActive={formState.isDirty && !isSuccess} />
    </>
  );
}
