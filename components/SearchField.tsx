// A search input with a clear button.
import { XStack } from 'tamagui';
import { MAX_CONTROL_FONT_SCALE } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SEARCH_BOX_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$sm',
  minHeight: 46,
  paddingLeft: 14,
  borderRadius: '$field',
  backgroundColor: '$surfaceMuted',
} as const;

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  return (
    <XStack {...SEARCH_BOX_STYLE}>
      <Icon name="search" color="$textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </XStack>
  );
}
