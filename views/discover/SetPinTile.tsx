// A pin in its set: greyed out while missing, with a button that marks it as owned in one tap.
import { View } from 'tamagui';
import type { Pin } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { CatalogPinTile } from '../../components/CatalogPinTile';
import { Touchable } from '../../components/Touchable';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';

export function SetPinTile({ pin }: { pin: Pin }) {
  const { ownedQuantity, wishPriority } = usePinStatus(pin.id);
  const { addOneCopy } = usePinActions();
  if (ownedQuantity > 0) {
    return (
      <CatalogPinTile
        pin={pin}
        caption={ownedQuantity > 1 ? `Owned · ${ownedQuantity}` : 'Owned'}
        statusLabel=""
      />
    );
  }
  return (
    <View position="relative">
      <CatalogPinTile
        pin={pin}
        isMissing
        caption="Missing"
        topLeft={wishPriority && <Badge tone="warning" icon="star" />}
        topRight={<Badge icon="add" />}
      />
      <Touchable
        label={`Mark ${pin.name} as owned`}
        position="absolute"
        top={0}
        right={0}
        width="$touch"
        height="$touch"
        onPress={() => addOneCopy(pin)}
      />
    </View>
  );
}
