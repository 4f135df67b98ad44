// The bare themed text input inside every field.
import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { useThemeName } from 'tamagui';
import { FONT_FAMILIES, MAX_FONT_SCALE, SPACE } from '../constants/theme';
import { useColor } from '../hooks/useColor';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ style, ...inputProps }: TextInputProps) {
  return (
    <NativeTextInput
      placeholderTextColor={useColor('$textSecondary')}
      selectionColor={useColor('$progress')}
      keyboardAppearance={useThemeName()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          flex: 1,
          minWidth: 0,
          paddingVertical: SPACE.md,
          paddingHorizontal: 0,
          color: useColor('$text'),
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
