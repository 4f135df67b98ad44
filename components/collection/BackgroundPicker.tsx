// Chooses a board's background from swatches of cork and felt.
import { View, XStack, YStack } from 'tamagui';
import type { BoardBackground } from '../../api/generated';
import { listChoices } from '../../utils/collectionLabels';
import { BoardSurface } from '../BoardSurface';
import { FieldLabel } from '../Field';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const BACKGROUND_CHOICES = listChoices<BoardBackground>({
  cork: 'Cork',
  navy: 'Navy',
  green: 'Forest',
  plum: 'Plum',
});

interface BackgroundPickerProps {
  value: BoardBackground;
  onChange: (background: BoardBackground) => void;
}

export function BackgroundPicker({ value, onChange }: BackgroundPickerProps) {
  return (
    <YStack gap="$xs">
      <FieldLabel label="Background" />
      <XStack role="radiogroup" aria-label="Background" gap="$xs">
        {BACKGROUND_CHOICES.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              label={choice.label}
              isSelected={isSelected}
              onPress={() => onChange(choice.value)}
              flex={1}
            >
              <View
                padding="$xxs"
                borderWidth={2.5}
                borderRadius="$card"
                borderColor={isSelected ? '$progress' : 'transparent'}
              >
                <BoardSurface material={choice.value} height="$thumbnail" borderRadius="$tile" />
              </View>
              <Text variant="small" weight={isSelected ? 'semibold' : 'regular'} centered>
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </XStack>
    </YStack>
  );
}
