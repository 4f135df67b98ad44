// A full-width row that scrolls sideways and starts at the screen's padding: chips, cards, thumbnails.
import { ScrollView, type ScrollViewProps } from 'react-native';
import { SPACE } from '../constants/theme';

interface ScrollRowProps extends ScrollViewProps {
  gap?: keyof typeof SPACE;
}

export function ScrollRow({ gap = 'sm', contentContainerStyle, ...scrollProps }: ScrollRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={[{ gap: SPACE[gap], paddingHorizontal: SPACE.lg }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}
