// The boxes of a one-time code. One transparent input lies over them, so paste and autofill work.
import { StyleSheet } from 'react-native';
import { View, XStack } from 'tamagui';
import { LIMITS } from '../../api/generatedLimits';
import { FIELD_BOX_STYLE } from '../../components/Field';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/theme';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

export function CodeInput({ value, onChange, hasError }: CodeInputProps) {
  function getBorderColor(index: number) {
    if (hasError) return '$danger';
    return index === value.length ? '$text' : '$border';
  }

  return (
    <XStack gap="$sm" position="relative">
      {Array.from({ length: LIMITS.signInCodeLength }, (_, index) => (
        <View
          key={index}
          aria-hidden
          {...FIELD_BOX_STYLE}
          flex={1}
          height={60}
          justifyContent="center"
          paddingHorizontal={0}
          borderColor={getBorderColor(index)}
        >
          <Text variant="subtitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {value[index]}
          </Text>
        </View>
      ))}
      <TextInput
        aria-label="Sign-in code"
        value={value}
        // No maxLength: it would cut a pasted "123 456" before the space is dropped.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength))}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        // iOS delivers no touches to a view with an opacity below 0.01, and paste needs a touch.
        style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
      />
    </XStack>
  );
}
