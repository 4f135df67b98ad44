// The photo of a suggested pin: take or choose one, then crop it to the pin.
import { useState } from 'react';
import { View, XStack, YStack } from 'tamagui';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { PhotoCropSheet } from '../../components/PhotoCropSheet';
import { PHOTO_MAX_DIMENSION, usePhotoPicker, type PhotoSource } from '../../hooks/usePhotoPicker';
import type { Photo } from '../../services/types';

interface SuggestionPhotoFieldProps {
  uri: string | null;
  error?: string;
  onChange: (uri: string) => void;
}

export function SuggestionPhotoField({ uri, error, onChange }: SuggestionPhotoFieldProps) {
  const pickPhotos = usePhotoPicker();
  const [photoToCrop, setPhotoToCrop] = useState<Photo | null>(null);
  const choosePhoto = (source: PhotoSource) =>
    void pickPhotos(source).then(([photo]) => setPhotoToCrop(photo ?? null));
  return (
    <Field
      label="Photo"
      hint="Your own photo of the front. Once approved, everyone sees it in the catalog."
      error={error}
    >
      <XStack gap="$md" alignItems="center">
        <View
          width="$preview"
          height="$preview"
          alignItems="center"
          justifyContent="center"
          overflow="hidden"
          borderRadius="$tile"
          backgroundColor="$surfaceMuted"
        >
          {uri ? (
            <MediaImage url={uri} accessibilityLabel="Your photo" />
          ) : (
            <Icon name="image-outline" size="huge" color="$textSecondary" />
          )}
        </View>
        <YStack flex={1} gap="$sm">
          <Button
            compact
            variant="secondary"
            icon="camera-outline"
            label="Take a photo"
            onPress={() => choosePhoto('camera')}
          />
          <Button
            compact
            variant="outline"
            icon="images-outline"
            label="Choose a photo"
            onPress={() => choosePhoto('gallery')}
          />
        </YStack>
      </XStack>
      <PhotoCropSheet
        photo={photoToCrop}
        title="Frame the pin"
        confirmLabel="Use photo"
        shape="square"
        maxDimension={PHOTO_MAX_DIMENSION}
        onCrop={(photo) => onChange(photo.uri)}
        onClose={() => setPhotoToCrop(null)}
      />
    </Field>
  );
}
