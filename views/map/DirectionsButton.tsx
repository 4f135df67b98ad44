// Hands a location to the phone's maps app.
import { Platform } from 'react-native';
import type { TradingLocation } from '../../api/generated';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { createDirectionsUrl } from '../../utils/geography';

export function DirectionsButton({
  location,
  isInRow = false,
}: {
  location: TradingLocation;
  isInRow?: boolean;
}) {
  const openUrl = useOpenUrl();
  const isIconOnly = useIsStackedLayout() && isInRow;
  const label = `Directions to ${location.name}`;
  const openDirections = () => openUrl(createDirectionsUrl(location, Platform.OS));
  if (isIconOnly)
    return <IconButton icon="navigate" variant="selected" label={label} onPress={openDirections} />;
  return (
    <Button
      label="Directions"
      accessibilityLabel={label}
      icon="navigate"
      variant={isInRow ? 'secondary' : 'primary'}
      compact={isInRow}
      onPress={openDirections}
    />
  );
}
