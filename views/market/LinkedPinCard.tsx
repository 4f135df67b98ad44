// The catalog pin behind a listing. It opens Pin detail.
import type { Pin } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PinImage } from '../../components/PinImage';
import { useOpenPin } from '../../hooks/useOpenPin';
import { usePinStatus } from '../../hooks/usePinStatus';
import { View } from 'tamagui';
import { joinDetails } from '../../utils/format';
import { formatEdition } from '../../utils/pinLabels';

export function LinkedPinCard({ pin }: { pin: Pin }) {
  const openPin = useOpenPin();
  const { ownedQuantity, wishPriority } = usePinStatus(pin.id);
  const badge = wishPriority ? (
    <Badge tone="warning" icon="star" label={wishPriority === 'grail' ? 'Grail' : 'Wished'} />
  ) : (
    ownedQuantity > 0 && <Badge tone="success" icon="checkmark" label="Owned" />
  );
  return (
    <Card paddingVertical="$xs" paddingHorizontal="$md">
      <ListRow
        leading={<PinImage pin={pin} width="$thumbnail" />}
        label={pin.name}
        caption={joinDetails(pin.set?.name, formatEdition(pin))}
        trailing={
          <>
            {badge && <View>{badge}</View>}
            <Icon name="chevron-forward" size="small" color="$textSecondary" />
          </>
        }
        onPress={() => openPin(pin)}
      />
    </Card>
  );
}
