// A labelled group of chips of which exactly one is selected.
import { XStack, YStack } from 'tamagui';
import { Chip } from './Chip';
import { FieldLabel } from './Field';
import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({ label, choices, value, onChange }: ChoiceChipsProps<Value>) {
  return (
    <YStack gap="$xs">
      <FieldLabel label={label} />
      <XStack role="radiogroup" aria-label={label} flexWrap="wrap" columnGap="$sm">
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            icon={choice.icon}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </XStack>
    </YStack>
  );
}
