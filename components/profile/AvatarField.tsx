// The profile photo: take or choose one, crop it, or remove it.
import { useState } from 'react';
import { View } from 'tamagui';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePhotoPicker, type PhotoSource } from '../../hooks/usePhotoPicker';
import type { Photo } from '../../services/types';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { MenuSheet } from '../MenuSheet';
import { PhotoCropSheet } from '../PhotoCropSheet';
import { Touchable } from '../Touchable';

interface AvatarFieldProps {
  displayName: string;
  value: string | null;
  onChange: (uri: string | null) => void;
}

const AVATAR_DIMENSION = 512;

export function AvatarField({ displayName, value, onChange }: AvatarFieldProps) {
  const menu = useDisclosure();
  const pickPhotos = usePhotoPicker();
  const [photoToCrop, setPhotoToCrop] = useState<Photo | null>(null);

  function choosePhoto(source: PhotoSource) {
    void pickPhotos(source).then(([photo]) => setPhotoToCrop(photo ?? null));
  }

  return (
    <>
      <Touchable
        label={value ? 'Change photo' : 'Add a photo'}
        alignSelf="center"
        marginVertical="$sm"
        onPress={menu.open}
      >
        <Avatar collector={{ handle: '', displayName, avatarUrl: value }} size="huge" tone="selected" />
        <View
          position="absolute"
          right={-4}
          bottom={-2}
          padding={10}
          borderRadius="$pill"
          borderWidth={1}
          borderColor="$border"
          backgroundColor="$surface"
        >
          <Icon name="camera" />
        </View>
      </Touchable>
      <MenuSheet
        {...menu.sheetProps}
        title="Profile photo"
        actions={[
          { label: 'Take a photo', icon: 'camera-outline', onPress: () => choosePhoto('camera') },
          { label: 'Choose from gallery', icon: 'images-outline', onPress: () => choosePhoto('gallery') },
          value !== null && {
            label: 'Remove photo',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]}
      />
      <PhotoCropSheet
        photo={photoToCrop}
        title="Crop your photo"
        confirmLabel="Use photo"
        shape="circle"
        maxDimension={AVATAR_DIMENSION}
        onCrop={({ uri }) => onChange(uri)}
        onClose={() => setPhotoToCrop(null)}
      />
    </>
  );
}
