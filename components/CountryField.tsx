// A form field that picks a country.
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getCountryName } from '../utils/countries';
import { CountrySheet } from './CountrySheet';
import { SelectField } from './SelectField';

interface CountryFieldProps {
  value: string | null;
  onChange: (countryCode: string) => void;
  error?: string;
}

export function CountryField({ value, onChange, error }: CountryFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Country"
        placeholder="Choose your country"
        value={value ? getCountryName(value) : null}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <CountrySheet isOpen={isOpen} onClose={() => setIsOpen(false)} value={value} onChange={onChange} />
    </>
  );
}
