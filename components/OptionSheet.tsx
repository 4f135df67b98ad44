// A sheet that picks one of a short list of choices, and closes on the choice.
import { YStack } from 'tamagui';
import type { Choice } from './ChoiceChips';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  isOpen,
  onClose,
  title,
  choices,
  value,
  onChange,
}: OptionSheetProps<Value>) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={title}>
        <YStack role="radiogroup" aria-label={title}>
          {choices.map((choice) => (
            <OptionRow
              key={choice.label}
              label={choice.label}
              icon={choice.icon}
              isSelected={choice.value === value}
              onPress={() => {
                onClose();
                onChange(choice.value);
              }}
            />
          ))}
        </YStack>
      </SheetContent>
    </Sheet>
  );
}
