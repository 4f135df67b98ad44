// One photo from upload to outcome. The collector can crop it and search again.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PhotoCropSheet } from '../../components/PhotoCropSheet';
import { useBackButton } from '../../hooks/useBackButton';
import type { Photo } from '../../services/types';
import { ScanFailure } from './ScanFailure';
import { ScanMatches } from './ScanMatches';
import { ScanPanel } from './ScanPanel';
import { SearchingView } from './SearchingView';
import { SCAN_MAX_DIMENSION, useScanRequest } from './useScanRequest';

export function ScanSession({ photo: originalPhoto, onClose }: { photo: Photo; onClose: () => void }) {
  const navigation = useNavigation();
  const [photo, setPhoto] = useState(originalPhoto);
  const [isCropping, setIsCropping] = useState(false);
  const { scan, error, retryScan } = useScanRequest(photo.uri);
  const startCropping = () => setIsCropping(true);
  useBackButton(useIsFocused(), onClose);

  return (
    <>
      {scan || error ? (
        <ScanPanel
          photoUrl={photo.uri}
          photoAction={
            <IconButton icon="crop" label="Crop photo" variant="overlay" onPress={startCropping} />
          }
        >
          {scan ? (
            <ScanMatches
              matches={scan.matches}
              onScanAgain={onClose}
              onAdded={onClose}
              noMatchActions={
                <>
                  <Button
                    label="Crop and search again"
                    icon="crop"
                    variant="secondary"
                    onPress={startCropping}
                  />
                  <Button
                    label="Not in the catalog? Suggest it"
                    variant="link"
                    onPress={() => navigation.navigate('SuggestPin', { photoUri: photo.uri })}
                  />
                </>
              }
            />
          ) : (
            <ScanFailure error={error} onRetry={retryScan} onScanAgain={onClose} />
          )}
        </ScanPanel>
      ) : (
        <SearchingView photoUrl={photo.uri} onCancel={onClose} />
      )}
      <PhotoCropSheet
        photo={isCropping ? originalPhoto : null}
        title="Frame one pin"
        confirmLabel="Search again"
        shape="square"
        maxDimension={SCAN_MAX_DIMENSION}
        onCrop={setPhoto}
        onClose={() => setIsCropping(false)}
      />
    </>
  );
}
