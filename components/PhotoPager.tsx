// The photos at the top of a detail screen. They page sideways, and a tap opens the zoomable viewer.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { View } from 'tamagui';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

interface PhotoPagerProps {
  /** What the photos show, for the viewer's title and for screen readers. */
  title: string;
  urls: string[];
  height: number;
  renderPhoto: (url: string, index: number) => ReactNode;
}

export function PhotoPager({ title, urls, height, renderPhoto }: PhotoPagerProps) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <View position="relative">
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={urls.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <Touchable
            key={url}
            label={`Zoom photo ${index + 1} of ${urls.length}`}
            width={width}
            height={height}
            onPress={() => navigation.navigate('PhotoViewer', { title, urls, initialIndex: index })}
          >
            {renderPhoto(url, index)}
          </Touchable>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <View position="absolute" right="$lg" bottom="$lg" pointerEvents="none" aria-hidden>
          <Badge label={`${pageIndex + 1} / ${urls.length}`} />
        </View>
      )}
    </View>
  );
}
