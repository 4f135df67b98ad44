// A labelled text input with its hint or error.
import { useState, type ReactNode } from 'react';
import { View } from 'tamagui';
import { Field, FIELD_BOX_STYLE, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Fixed text before the value, such as "@" or a currency symbol. */
  prefix?: string;
  trailing?: ReactNode;
}

const MULTILINE_STYLE = { minHeight: 96, textAlignVertical: 'top' } as const;

export function TextField({
  label,
  hint,
  error,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? '$text' : '$border';
  return (
    <Field label={label} hint={hint} error={error}>
      <View {...FIELD_BOX_STYLE} borderColor={error ? '$danger' : idleBorderColor}>
        {prefix && (
          <Text variant="large" secondary aria-hidden>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          style={inputProps.multiline && MULTILINE_STYLE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing && <View marginLeft="$sm">{trailing}</View>}
      </View>
    </Field>
  );
}
