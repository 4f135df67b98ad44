// The bordered surface that groups related content, and its pressable form.
import { styled, YStack } from 'tamagui';
import { Touchable, type TouchableProps } from './Touchable';

const CARD_STYLE = {
  padding: '$lg',
  borderRadius: '$card',
  borderWidth: 1,
  borderColor: '$border',
  backgroundColor: '$surface',
} as const;

export const Card = styled(YStack, CARD_STYLE);

export function TouchableCard(props: TouchableProps) {
  return <Touchable {...CARD_STYLE} {...props} />;
}
