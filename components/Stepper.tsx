// A labelled whole number with minus and plus buttons.
import { XStack } from 'tamagui';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const name = label.toLowerCase();
  return (
    <XStack alignItems="center" gap="$xs">
      <Text weight="semibold" flex={1}>
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={`Decrease ${name}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" centered minWidth="$touch" aria-live="polite" aria-label={`${label} ${value}`}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${name}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </XStack>
  );
}
