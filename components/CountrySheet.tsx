// A searchable list of countries.
import { FlashList } from '@shopify/flash-list';
import { SPACE } from '../constants/theme';
import { searchCountries } from '../utils/countries';
import { Button } from './Button';
import { OptionRow } from './OptionRow';
import { SearchSheet } from './SearchSheet';
import { Text } from './Text';

interface CountrySheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** An ISO 3166-1 alpha-2 code. */
  value: string | null;
  onChange: (countryCode: string) => void;
  /** Where given, the sheet offers to clear the choice. */
  onClear?: () => void;
}

export function CountrySheet({ isOpen, onClose, value, onChange, onClear }: CountrySheetProps) {
  function clearCountry() {
    onClose();
    onClear?.();
  }

  return (
    <SearchSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Country"
      searchLabel="Search countries"
      trailing={onClear && value !== null && <Button label="Clear" variant="link" onPress={clearCountry} />}
      renderResults={(query) => (
        <FlashList
          data={searchCountries(query, value)}
          keyExtractor={(country) => country.code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SPACE.lg }}
          ListEmptyComponent={
            <Text secondary centered padding="$xl">
              No country matches “{query}”.
            </Text>
          }
          renderItem={({ item: country }) => (
            <OptionRow
              label={country.name}
              isSelected={country.code === value}
              onPress={() => {
                onClose();
                onChange(country.code);
              }}
            />
          )}
        />
      )}
    />
  );
}
