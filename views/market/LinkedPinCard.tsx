// The catalog pin behind a listing, with whether I own it or wish for it. It opens Pin detail.
import { View } from 'tamagui';
import type { Pin } from '../../api/generated';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PinImage } from '../../components/PinImage';
import { describePinStatus, PinStatusBadge } from '../../components/PinStatusBadge';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useOpenPin } from '../../hooks/useOpenPin';
import { usePinStatus } from '../../hooks/usePinStatus';
import { joinDetails, preventWrapping } from '../../utils/format';
import { formatEdition } from '../../utils/pinLabels';

export function LinkedPinCard({ pin }: { pin: Pin }) {
  const openPin = useOpenPin();
  const status = usePinStatus(pin.id);
  const hasBadge = !useIsStackedLayout();
  return (
    <Card paddingVertical="$xs" paddingHorizontal="$md">
      <ListRow
        leading={<PinImage pin={pin} width="$thumbnail" />}
        label={pin.name}
        caption={joinDetails(pin.set?.name, preventWrapping(formatEdition(pin) ?? ''))}
        accessibilityHint={describePinStatus(status)}
        trailing={
          <View flexDirection="row" alignItems="center" gap="$xs">
            {hasBadge && <PinStatusBadge status={status} />}
            <Icon name="chevron-forward" size="small" color="$textSecondary" />
          </View>
        }
        onPress={() => openPin(pin)}
      />
    </Card>
  );
}
