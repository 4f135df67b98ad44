// Up to three overlapping pins that stand for a set, a series or a character.
import { XStack } from 'tamagui';
import { PinImage, type PinPicture } from './PinImage';

const PIN_SIZE = 50;
const PIN_STEP = 28;
const MAX_PIN_COUNT = 3;

export function PinStack({
  pins,
  slotCount = MAX_PIN_COUNT,
}: {
  pins: readonly PinPicture[];
  slotCount?: number;
}) {
  return (
    <XStack width={PIN_SIZE + PIN_STEP * (slotCount - 1)} height={PIN_SIZE} justifyContent="center">
      {pins.slice(0, slotCount).map((pin, index) => (
        <PinImage
          key={index}
          pin={pin}
          isBare
          width={PIN_SIZE}
          marginLeft={index === 0 ? 0 : PIN_STEP - PIN_SIZE}
        />
      ))}
    </XStack>
  );
}
