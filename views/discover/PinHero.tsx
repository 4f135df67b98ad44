// The pin's photos at the top of Pin detail, under the status bar.
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';
import type { Pin } from '../../api/generated';
import { Button } from '../../components/Button';
import { MediaImage } from '../../components/MediaImage';
import { PhotoPager } from '../../components/PhotoPager';
import { PinImage } from '../../components/PinImage';
import { SIZE, SPACE } from '../../constants/theme';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useServices } from '../../hooks/useServices';
import { resolveMediaUrl } from '../../utils/mediaUrl';

const HERO_TO_WINDOW_HEIGHT_RATIO = 0.36;
const PLACEHOLDER_TO_HERO_HEIGHT_RATIO = 0.42;

function useHeroHeight(): number {
  return useWindowDimensions().height * HERO_TO_WINDOW_HEIGHT_RATIO + useSafeAreaInsets().top;
}

export function PinHero({ pin }: { pin: Pin }) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const { apiUrl } = useServices();
  const height = useHeroHeight();
  const paddingTop = useSafeAreaInsets().top + SIZE.touch;
  // The thumbnail is already cached, so it shows at once and remains when the device is offline.
  const placeholder = pin.thumbnailUrl && { uri: resolveMediaUrl(apiUrl, pin.thumbnailUrl) };
  return (
    <View
      backgroundColor="$surfaceMuted"
      borderBottomLeftRadius="$sheet"
      borderBottomRightRadius="$sheet"
      overflow="hidden"
    >
      {pin.imageUrls.length > 0 ? (
        <PhotoPager
          title={pin.name}
          urls={pin.imageUrls}
          height={height}
          renderPhoto={(url, index) => (
            <View flex={1} paddingTop={paddingTop} paddingBottom={SPACE.xl} paddingHorizontal={SPACE.xxl}>
              <MediaImage
                url={url}
                contentFit="contain"
                placeholder={index === 0 ? placeholder : null}
                placeholderContentFit="contain"
              />
            </View>
          )}
        />
      ) : (
        <View
          minHeight={height}
          paddingTop={paddingTop}
          paddingBottom="$lg"
          alignItems="center"
          justifyContent="center"
          gap="$sm"
        >
          <PinImage pin={pin} isBare width={height * PLACEHOLDER_TO_HERO_HEIGHT_RATIO} />
          <Button
            compact
            variant="outline"
            icon="camera-outline"
            label="Add the first photo"
            onPress={() =>
              requireAccount(() => navigation.navigate('SuggestPin', { pinId: pin.id, name: pin.name }))
            }
          />
        </View>
      )}
    </View>
  );
}
