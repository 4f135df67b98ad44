// A row of a file that several pins fit. The collector picks one by its picture, or none.
import { YStack } from 'tamagui';
import type { ImportRow, Pin } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { PinTile } from '../../components/PinTile';
import { ScrollRow } from '../../components/ScrollRow';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { usePinTileWidth } from '../../hooks/usePinTileWidth';
import { joinDetails } from '../../utils/format';

interface AmbiguousRowProps {
  row: ImportRow;
  candidates: Pin[];
  chosenPinId: string | undefined;
  onChoose: (pinId: string | undefined) => void;
}

export function AmbiguousRow({ row, candidates, chosenPinId, onChoose }: AmbiguousRowProps) {
  const tileWidth = usePinTileWidth();
  return (
    <YStack role="radiogroup" aria-label={row.label} gap="$sm" paddingTop="$sm">
      <Text weight="semibold" numberOfLines={2}>
        <Text secondary>Row {row.rowNumber} · </Text>
        {row.label}
      </Text>
      <ScrollRow contentContainerStyle={{ paddingHorizontal: 0, paddingRight: SPACE.lg }}>
        {candidates.map((pin) => (
          <PinTile
            key={pin.id}
            role="radio"
            pin={pin}
            width={tileWidth}
            caption={joinDetails(pin.set?.name, pin.releaseDate?.slice(0, 4))}
            isSelected={pin.id === chosenPinId}
            topRight={pin.id === chosenPinId && <Badge tone="selected" icon="checkmark" />}
            onPress={() => onChoose(pin.id === chosenPinId ? undefined : pin.id)}
          />
        ))}
      </ScrollRow>
    </YStack>
  );
}
