// A filter chip that opens the list of countries.
import { useDisclosure } from '../hooks/useDisclosure';
import { getCountryName } from '../utils/countries';
import { Chip } from './Chip';
import { CountrySheet } from './CountrySheet';

interface CountryFilterChipProps {
  value: string | undefined;
  onChange: (countryCode: string | undefined) => void;
}

export function CountryFilterChip({ value, onChange }: CountryFilterChipProps) {
  const { open, sheetProps } = useDisclosure();
  return (
    <>
      <Chip
        label={value ? getCountryName(value) : 'Country'}
        opensSheet
        isSelected={value !== undefined}
        onPress={open}
      />
      <CountrySheet
        {...sheetProps}
        value={value ?? null}
        onChange={onChange}
        onClear={() => onChange(undefined)}
      />
    </>
  );
}
