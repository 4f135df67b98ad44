// The Scan tab: the camera or the reason it is off, with the current photo's outcome over it.
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';
import { IconButton } from '../../components/IconButton';
import { OfflineNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TabHeader } from '../../components/TabHeader';
import { usePhotoPicker, type PhotoSource } from '../../hooks/usePhotoPicker';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import type { RootParamList, TabParamList } from '../../navigation/types';
import type { Photo } from '../../services/types';
import { selectIsOnline } from '../../store/connectivity';
import { useAppSelector } from '../../store/hooks';
import { CameraPermissionState } from '../../views/scan/CameraPermissionState';
import { ScanSession } from '../../views/scan/ScanSession';
import { useCameraAccess } from '../../views/scan/useCameraAccess';
import { Viewfinder } from '../../views/scan/Viewfinder';

export function ScanScreen() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList & RootParamList>>();
  const insets = useSafeAreaInsets();
  const isOnline = useAppSelector(selectIsOnline);
  const requireAccount = useRequireAccount();
  const pickPhotos = usePhotoPicker();
  const { permission, requestPermission } = useCameraAccess();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const hasPhoto = photo !== null;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: hasPhoto ? { display: 'none' } : undefined });
  }, [navigation, hasPhoto]);

  const scanPhoto = (nextPhoto: Photo) => requireAccount(() => setPhoto(nextPhoto));
  const pickPhoto = (source: PhotoSource) =>
    void pickPhotos(source).then(([picked]) => picked && scanPhoto(picked));
  const openRecentScans = () => navigation.navigate('RecentScans');

  return (
    <Screen isFullBleed statusBarStyle={permission?.granted || hasPhoto ? 'light' : undefined}>
      {permission?.granted && (
        <Viewfinder
          isOnline={isOnline}
          isCovered={hasPhoto}
          onPhoto={scanPhoto}
          onPickPhoto={pickPhoto}
          onOpenRecentScans={openRecentScans}
        />
      )}
      {permission?.granted === false && !hasPhoto && (
        <View flex={1} paddingTop={insets.top}>
          <TabHeader title="Scan">
            <IconButton icon="time-outline" label="Recent scans" onPress={openRecentScans} />
          </TabHeader>
          <ScrollBody isFullBleed>
            <View paddingHorizontal="$lg" paddingTop="$sm">
              <OfflineNotice detail="Scanning needs a connection." />
            </View>
            <CameraPermissionState
              permission={permission}
              isOnline={isOnline}
              onRequest={() => void requestPermission()}
              onPickFromGallery={() => pickPhoto('gallery')}
            />
          </ScrollBody>
        </View>
      )}
      {photo && (
        <View position="absolute" inset={0}>
          <ScanSession photo={photo} onClose={() => setPhoto(null)} />
        </View>
      )}
    </Screen>
  );
}
