// Explains why the map would like the collector's location, and offers the next step.
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import type { UserLocation } from './useUserLocation';

const REASON = 'See the nearest spots. Your location stays on your phone.';

export function LocationPrompt({
  status,
  onRequest,
}: {
  status: UserLocation['status'];
  onRequest: () => void;
}) {
  const { systemSettings } = useServices();
  switch (status) {
    case 'undetermined':
      return <Notice icon="locate" message={REASON} action={{ label: 'Allow', onPress: onRequest }} />;
    case 'denied':
      return (
        <Notice
          icon="locate"
          message="Location is off, so spots show no distance."
          action={{ label: 'Settings', onPress: () => void systemSettings.open() }}
        />
      );
    case 'unavailable':
      return (
        <Notice
          tone="warning"
          icon="locate"
          message="Your phone couldn’t find where you are."
          action={{ label: 'Retry', onPress: onRequest }}
        />
      );
    default:
      return null;
  }
}
