// The fields of a postal address, with the destination country's rules.
import { Controller, useWatch, type Control } from 'react-hook-form';
import { View } from 'tamagui';
import type { Address } from '../api/generated';
import { LIMITS } from '../api/generatedLimits';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { CountryField } from './CountryField';
import { FormTextField } from './FormTextField';

const POSTAL_CODE_PATTERNS: Record<string, string> = LIMITS.postalCodePatterns;
const REGION_COUNTRIES: readonly string[] = LIMITS.regionCountries;

export function createEmptyAddress(country: string): Address {
  return { name: '', line1: '', line2: '', city: '', region: '', postalCode: '', country };
}

const requireText = (message: string) => ({ validate: (text: string) => text.trim() !== '' || message });

function validateRegion(region: string, { country }: Address) {
  return region.trim() !== '' || !REGION_COUNTRIES.includes(country) || 'Enter the state or province.';
}

function validatePostalCode(postalCode: string, { country }: Address) {
  return (
    new RegExp(POSTAL_CODE_PATTERNS[country] ?? '', 'i').test(postalCode.trim()) ||
    'Enter a valid postal code.'
  );
}

export function AddressFields({ control }: { control: Control<Address> }) {
  const country = useWatch({ control, name: 'country' });
  const isLargeText = useIsLargeText();
  const shared = {
    control,
    maxLength: LIMITS.addressLineLength,
    autoCapitalize: 'words',
    autoCorrect: false,
  } as const;
  return (
    <>
      <Controller
        control={control}
        name="country"
        render={({ field }) => <CountryField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        {...shared}
        name="name"
        label="Full name"
        autoComplete="name"
        rules={requireText('Enter who receives it.')}
      />
      <FormTextField
        {...shared}
        name="line1"
        label="Street address"
        autoComplete="address-line1"
        rules={requireText('Enter the street and number.')}
      />
      <FormTextField
        {...shared}
        name="line2"
        label="Apartment or unit (optional)"
        autoComplete="address-line2"
      />
      <FormTextField
        {...shared}
        name="city"
        label="City"
        textContentType="addressCity"
        rules={requireText('Enter the city.')}
      />
      <View flexDirection={isLargeText ? 'column' : 'row'} gap="$md">
        <View flex={isLargeText ? undefined : 1}>
          <FormTextField
            {...shared}
            name="region"
            label={REGION_COUNTRIES.includes(country) ? 'State or province' : 'Region (optional)'}
            textContentType="addressState"
            rules={{ validate: validateRegion }}
          />
        </View>
        <View flex={isLargeText ? undefined : 1}>
          <FormTextField
            {...shared}
            name="postalCode"
            label="Postal code"
            autoCapitalize="characters"
            autoComplete="postal-code"
            rules={{ validate: validatePostalCode }}
          />
        </View>
      </View>
    </>
  );
}
