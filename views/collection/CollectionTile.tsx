// A cached pin in a grid, with its quantity and its trade or wish badge. It subscribes to its own pin only.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { View } from 'tamagui';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { describePinStatus } from '../../components/PinStatusBadge';
import { PinTile } from '../../components/PinTile';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import { selectCachedPin } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatPinCaption } from '../../utils/pinLabels';

interface CollectionTileProps {
  pinId: string;
  /** Replaces the caption with what the collector has of the pin. */
  captionKind?: 'status' | 'trade';
  isMissing?: boolean;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggle?: (pinId: string) => void;
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View borderRadius="$pill" backgroundColor="$surface">
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size="large"
        color={isSelected ? '$link' : '$textSecondary'}
      />
    </View>
  );
}

/** On a narrower screen, a tile has no room for the words beside a second badge. */
const MIN_WIDTH_FOR_TWO_BADGES = 375;

function TradeBadge({ isCornerShared }: { isCornerShared: boolean }) {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = isCornerShared && width / fontScale < MIN_WIDTH_FOR_TWO_BADGES;
  return isCompact ? <Badge icon="swap-horizontal" tone="info" /> : <Badge label="For trade" tone="info" />;
}

export const CollectionTile = memo(function CollectionTile({
  pinId,
  captionKind,
  isMissing,
  isSelected,
  onToggle,
}: CollectionTileProps) {
  const navigation = useNavigation();
  const { openPinMenu } = usePinActions();
  const pin = useAppSelector((state) => selectCachedPin(state, pinId));
  const status = usePinStatus(pinId);
  if (!pin) return null;

  const { ownedQuantity, tradeQuantity, wishPriority } = status;
  const statusText = describePinStatus(status) ?? 'Missing';
  const captions = { status: statusText, trade: `${tradeQuantity} of ${ownedQuantity} for trade` };
  const hasTradeBadge = tradeQuantity > 0 && captionKind !== 'trade';
  const countBadge =
    ownedQuantity > 1 ? (
      <Badge label={`×${ownedQuantity}`} />
    ) : (
      wishPriority && <Badge icon="star" tone="warning" />
    );
  const isSelecting = isSelected !== undefined;
  return (
    <PinTile
      pin={pin}
      caption={captionKind ? captions[captionKind] : formatPinCaption(pin)}
      statusLabel={captionKind ? undefined : statusText + (hasTradeBadge ? ', for trade' : '')}
      isMissing={isMissing}
      topLeft={hasTradeBadge && <TradeBadge isCornerShared={isSelecting || Boolean(countBadge)} />}
      topRight={isSelecting ? <SelectionMark isSelected={isSelected} /> : countBadge}
      role={isSelecting ? 'checkbox' : 'button'}
      isSelected={isSelected}
      onPress={() => (isSelecting ? onToggle?.(pinId) : navigation.navigate('PinDetail', { pinId }))}
      onLongPress={isSelecting ? undefined : () => openPinMenu(pin)}
    />
  );
});
