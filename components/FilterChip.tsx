// A filter chip that opens a short list of choices, led by "Any".
import { useDisclosure } from '../hooks/useDisclosure';
import { Chip } from './Chip';
import type { Choice } from './ChoiceChips';
import { OptionSheet } from './OptionSheet';

interface FilterChipProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({ label, choices, value, onChange }: FilterChipProps<Value>) {
  const sheet = useDisclosure();
  const selectedChoice = choices.find((choice) => choice.value === value);
  return (
    <>
      <Chip
        label={selectedChoice?.label ?? label}
        opensSheet
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={label}
        choices={[{ value: undefined, label: 'Any' }, ...choices]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
