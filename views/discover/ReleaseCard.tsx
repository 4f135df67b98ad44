// A new release on felt, with its date and edition.
import { View } from 'tamagui';
import type { Pin } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { BoardSurface } from '../../components/BoardSurface';
import { PinImage } from '../../components/PinImage';
import { describePinStatus, PinStatusBadge } from '../../components/PinStatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenPin } from '../../hooks/useOpenPin';
import { usePinActions } from '../../hooks/usePinActions';
import { usePinStatus } from '../../hooks/usePinStatus';
import { useServices } from '../../hooks/useServices';
import { formatReleaseDate, isComingSoon } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatEdition } from '../../utils/pinLabels';

export const RELEASE_ASPECT_RATIO = 1.24;

const MATERIALS = ['navy', 'plum', 'green'] as const;

interface ReleaseCardProps {
  pin: Pin;
  /** The position in its list, which alternates the felt's colour. */
  index: number;
  width?: number;
}

export function ReleaseCard({ pin, index, width }: ReleaseCardProps) {
  const { now } = useServices();
  const status = usePinStatus(pin.id);
  const openPin = useOpenPin();
  const { openPinMenu } = usePinActions();
  const caption = joinDetails(pin.releaseDate && formatReleaseDate(pin.releaseDate), formatEdition(pin));
  const isUpcoming = isComingSoon(pin.releaseDate, now());
  return (
    <Touchable
      label={joinDetails(pin.name, isUpcoming && 'Coming soon', caption, describePinStatus(status))}
      width={width}
      paddingBottom="$md"
      onPress={() => openPin(pin)}
      onLongPress={() => openPinMenu(pin)}
    >
      <BoardSurface
        material={MATERIALS[index % MATERIALS.length] ?? 'navy'}
        aspectRatio={RELEASE_ASPECT_RATIO}
        alignItems="center"
        justifyContent="center"
        borderRadius="$card"
      >
        <PinImage pin={pin} isBare width="66%" />
        <View position="absolute" top="$sm" left="$sm">
          {isUpcoming && <Badge tone="selected" label="Coming soon" />}
        </View>
        <View position="absolute" top="$sm" right="$sm">
          <PinStatusBadge status={status} />
        </View>
      </BoardSurface>
      <Text weight="semibold" numberOfLines={2} marginTop="$sm">
        {pin.name}
      </Text>
      <Text variant="caption" secondary numberOfLines={2}>
        {caption}
      </Text>
    </Touchable>
  );
}
