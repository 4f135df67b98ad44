// A postal address as it goes on a parcel. It can be selected and copied.
import type { Address } from '../api/generated';
import { getCountryName } from '../utils/countries';
import { Text } from './Text';

export function AddressText({
  address: { name, line1, line2, city, region, postalCode, country },
}: {
  address: Address;
}) {
  const cityLine = [city, region, postalCode].filter(Boolean).join(' ');
  return (
    <Text userSelect="text">
      {[name, line1, line2, cityLine, getCountryName(country)].filter(Boolean).join('\n')}
    </Text>
  );
}
