// Stands in for the camera until it is allowed: first the reason for asking, and after a refusal the way to Settings.
import { PermissionStatus, type PermissionResponse } from 'expo-camera';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../hooks/useServices';

interface CameraPermissionStateProps {
  permission: PermissionResponse;
  isOnline: boolean;
  onRequest: () => void;
  onPickFromGallery: () => void;
}

export function CameraPermissionState({
  permission,
  isOnline,
  onRequest,
  onPickFromGallery,
}: CameraPermissionStateProps) {
  const { systemSettings } = useServices();
  const galleryProps = {
    label: 'Choose from gallery',
    icon: 'images-outline',
    disabled: !isOnline,
    onPress: onPickFromGallery,
  } as const;

  if (permission.status === PermissionStatus.DENIED) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        pin="carousel"
        material="plum"
        title="Camera access is off"
        message="Turn it on in Settings to scan pins, or search with a photo you already have."
      >
        <Button {...galleryProps} />
        <Button
          label="Open Settings"
          icon="settings-outline"
          variant="secondary"
          onPress={() => void systemSettings.open()}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="scan"
      pin="carousel"
      material="navy"
      title="Point, tap, identified"
      message="Photograph a pin and Lanyard finds it in the catalog. Scans are free and unlimited."
    >
      <Button label="Allow camera" icon="camera-outline" onPress={onRequest} />
      <Button {...galleryProps} variant="secondary" />
    </EmptyState>
  );
}
