// The photos of a listing draft. Each shows its upload state, and opens a menu that reorders, retries or removes it.
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View, XStack, YStack } from 'tamagui';
import { LIMITS } from '../../api/generatedLimits';
import { Badge } from '../../components/Badge';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { MenuSheet } from '../../components/MenuSheet';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_COMPACT_FONT_SCALE, SPACE } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { DraftPhoto, ListingDraft } from './listingDraft';
import { useDraftPhotos } from './useDraftPhotos';

const CELL_STYLE = { width: '33.33%', padding: '$xs' } as const;
const TILE_STYLE = {
  position: 'relative',
  aspectRatio: 1,
  overflow: 'hidden',
  borderRadius: '$tile',
  backgroundColor: '$surfaceMuted',
} as const;
const ADD_LABELS = ['Add the front', 'Add the back'];

interface PhotoTileProps {
  photo: DraftPhoto;
  index: number;
  /** The uploaded fraction, while an upload is running. */
  progress: number | undefined;
  onPress: () => void;
}

function PhotoTile({ photo, index, progress, onPress }: PhotoTileProps) {
  const percent = progress === undefined ? undefined : Math.floor(progress * 100);
  const status = percent === undefined ? 'Not uploaded' : `Uploading ${percent}%`;
  return (
    <Touchable
      {...TILE_STYLE}
      label={`Photo ${index + 1}${photo.url ? '' : `, ${status}`}`}
      onPress={onPress}
    >
      <MediaImage url={photo.url ?? photo.uri} />
      {!photo.url && (
        <YStack
          position="absolute"
          inset={0}
          alignItems="center"
          justifyContent="center"
          gap="$xs"
          backgroundColor="$scrim"
        >
          {percent === undefined ? (
            <Icon name="refresh" color="$onScrim" />
          ) : (
            <View alignSelf="stretch" paddingHorizontal="$md" paddingVertical="$xs">
              <ProgressBar label="Upload" value={percent} max={100} />
            </View>
          )}
          <Text variant="badge" color="$onScrim" centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {status}
          </Text>
        </YStack>
      )}
      {index === 0 && (
        <View position="absolute" top="$xs" left="$xs">
          <Badge label="Cover" />
        </View>
      )}
    </Touchable>
  );
}

export function ListingPhotosField({ form }: { form: UseFormReturn<ListingDraft> }) {
  const { photos, error, progressByUri, addPhotos, uploadPhoto, movePhoto, removePhoto } =
    useDraftPhotos(form);
  const sourceSheet = useDisclosure();
  const [selectedUri, setSelectedUri] = useState('');
  const selectedIndex = photos.findIndex((photo) => photo.uri === selectedUri);
  const canRetry = !photos[selectedIndex]?.url && progressByUri[selectedUri] === undefined;
  const addLabel = ADD_LABELS[photos.length] ?? 'Add a photo';

  return (
    <Field
      label={`Photos (${photos.length} of ${LIMITS.listingPhotoCount})`}
      hint="Include the back: it’s how collectors spot scrappers. Tap a photo to move it."
      error={error}
    >
      <XStack flexWrap="wrap" margin={-SPACE.xs}>
        {photos.map((photo, index) => (
          <View key={photo.uri} {...CELL_STYLE}>
            <PhotoTile
              photo={photo}
              index={index}
              progress={progressByUri[photo.uri]}
              onPress={() => setSelectedUri(photo.uri)}
            />
          </View>
        ))}
        {photos.length < LIMITS.listingPhotoCount && (
          <View {...CELL_STYLE}>
            <Touchable
              {...TILE_STYLE}
              label={addLabel}
              alignItems="center"
              justifyContent="center"
              gap="$xs"
              borderWidth={1.5}
              borderStyle="dashed"
              borderColor={error ? '$danger' : '$textSecondary'}
              onPress={sourceSheet.open}
            >
              <Icon name="camera-outline" size="large" />
              <Text variant="small" weight="medium" centered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {addLabel}
              </Text>
            </Touchable>
          </View>
        )}
      </XStack>
      <MenuSheet
        {...sourceSheet.sheetProps}
        title={addLabel}
        actions={[
          { icon: 'camera-outline', label: 'Take a photo', onPress: () => void addPhotos('camera') },
          { icon: 'images-outline', label: 'Choose from gallery', onPress: () => void addPhotos('gallery') },
        ]}
      />
      <MenuSheet
        isOpen={selectedIndex >= 0}
        onClose={() => setSelectedUri('')}
        title={`Photo ${selectedIndex + 1}`}
        actions={[
          canRetry && {
            icon: 'refresh',
            label: 'Retry upload',
            onPress: () => void uploadPhoto(selectedUri),
          },
          selectedIndex > 0 && {
            icon: 'star-outline',
            label: 'Make it the cover',
            onPress: () => movePhoto(selectedUri, 0),
          },
          selectedIndex > 1 && {
            icon: 'arrow-back',
            label: 'Move earlier',
            onPress: () => movePhoto(selectedUri, selectedIndex - 1),
          },
          selectedIndex < photos.length - 1 && {
            icon: 'arrow-forward',
            label: 'Move later',
            onPress: () => movePhoto(selectedUri, selectedIndex + 1),
          },
          {
            icon: 'trash-outline',
            label: 'Remove photo',
            isDestructive: true,
            onPress: () => removePhoto(selectedUri),
          },
        ]}
      />
    </Field>
  );
}
