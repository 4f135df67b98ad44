// Photos at full size: pinch or double-tap to zoom, swipe or use the thumbnail strip to change photo.
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { Theme, View } from 'tamagui';
import { MediaImage } from '../../components/MediaImage';
import { Screen } from '../../components/Screen';
import { ScrollRow } from '../../components/ScrollRow';
import { StackHeader } from '../../components/StackHeader';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';

const MAX_SCALE = 5;
const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.68;

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { title, urls, initialIndex } = route.params;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  return (
    <Theme name="dark">
      <Screen>
        <StackHeader title={title} />
        <View flex={1} overflow="hidden">
          <Gallery
            ref={galleryRef}
            data={urls}
            initialIndex={initialIndex}
            maxScale={MAX_SCALE}
            onIndexChange={setActiveIndex}
            renderItem={(url) => (
              <MediaImage
                url={url}
                contentFit="contain"
                style={{ width, height: height * PHOTO_TO_WINDOW_HEIGHT_RATIO }}
              />
            )}
          />
        </View>
        <ScrollRow
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: 'center',
            paddingTop: SPACE.md,
            paddingBottom: insets.bottom + SPACE.md,
          }}
        >
          {urls.length > 1 &&
            urls.map((url, index) => (
              <Touchable
                key={url}
                role="tab"
                label={`Photo ${index + 1}`}
                isSelected={index === activeIndex}
                onPress={() => galleryRef.current?.setIndex(index)}
                width="$thumbnail"
                height="$thumbnail"
                overflow="hidden"
                borderRadius="$field"
                borderWidth={2}
                borderColor={index === activeIndex ? '$progress' : '$border'}
                backgroundColor="$surfaceMuted"
              >
                <MediaImage url={url} />
              </Touchable>
            ))}
        </ScrollRow>
      </Screen>
    </Theme>
  );
}
