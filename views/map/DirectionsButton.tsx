// Hands a location to the phone's maps app.
import { Platform } from 'react-native';
import type { TradingLocation } from '../../api/generated';
import { Button, type ButtonProps } from '../../components/Button';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { createDirectionsUrl } from '../../utils/geography';

export function DirectionsButton({
  location,
  ...buttonProps
}: { location: TradingLocation } & Partial<ButtonProps>) {
  const openUrl = useOpenUrl();
  return (
    <Button
      label="Directions"
      accessibilityLabel={`Directions to ${location.name}`}
      icon="navigate"
      onPress={() => openUrl(createDirectionsUrl(location, Platform.OS))}
      {...buttonProps}
    />
  );
}
