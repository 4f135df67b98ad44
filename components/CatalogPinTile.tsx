// A catalog pin in a grid. It shows my status, opens Pin detail, and opens the pin's actions on a long press.
import { memo } from 'react';
import type { Pin } from '../api/generated';
import { useOpenPin } from '../hooks/useOpenPin';
import { usePinActions } from '../hooks/usePinActions';
import { usePinStatus } from '../hooks/usePinStatus';
import { formatPinCaption } from '../utils/pinLabels';
import { describePinStatus, PinStatusBadge } from './PinStatusBadge';
import { PinTile, type PinTileProps } from './PinTile';

type CatalogPinTileProps = Partial<Omit<PinTileProps, 'pin'>> & { pin: Pin };

export const CatalogPinTile = memo(function CatalogPinTile({ pin, ...tileProps }: CatalogPinTileProps) {
  const status = usePinStatus(pin.id);
  const openPin = useOpenPin();
  const { openPinMenu } = usePinActions();
  return (
    <PinTile
      pin={pin}
      caption={formatPinCaption(pin)}
      statusLabel={describePinStatus(status)}
      topRight={<PinStatusBadge status={status} />}
      onPress={() => openPin(pin)}
      onLongPress={() => openPinMenu(pin)}
      {...tileProps}
    />
  );
});
