// A labelled field that shows the current choice and opens a picker.
import { Field, FIELD_BOX_STYLE, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  onPress: () => void;
}

export function SelectField({ value, placeholder, onPress, ...fieldProps }: SelectFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${value ?? placeholder}`}
        onPress={onPress}
        {...FIELD_BOX_STYLE}
        borderColor={fieldProps.error ? '$danger' : '$border'}
      >
        <Text variant="large" secondary={value === null} flex={1} paddingVertical="$sm" numberOfLines={2}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}
