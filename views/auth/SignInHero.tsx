// The cork board of pins at the top of Sign-in.
import { Image } from 'expo-image';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';
import { BoardSurface } from '../../components/BoardSurface';
import { ILLUSTRATIONS } from '../../constants/illustrations';

/** Positions and sizes are percentages of the board, so the layout holds on every phone. */
const PLACEMENTS = [
  { name: 'fox', left: 3, top: 6, size: 25, degrees: -12 },
  { name: 'rocket', left: 71, top: 3, size: 27, degrees: 14 },
  { name: 'carousel', left: -2, top: 42, size: 29, degrees: -6 },
  { name: 'popcorn', left: 75, top: 41, size: 25, degrees: 10 },
  { name: 'ghost', left: 18, top: 69, size: 27, degrees: -9 },
  { name: 'swirl', left: 54, top: 68, size: 28, degrees: 6 },
  { name: 'castle', left: 29, top: 18, size: 44, degrees: -4 },
] as const;

const MIN_HEIGHT = 220;
/** Each pin's box is taller than its share of the board, so that a low board does not shrink it as much. */
const HEIGHT_TO_SIZE_RATIO = 1.25;

export function SignInHero() {
  const insets = useSafeAreaInsets();
  return (
    <BoardSurface
      aria-hidden
      material="cork"
      flexGrow={1}
      minHeight={MIN_HEIGHT}
      paddingTop={insets.top}
      paddingBottom="$sm"
      borderBottomLeftRadius="$sheet"
      borderBottomRightRadius="$sheet"
    >
      <View flex={1} position="relative">
        {PLACEMENTS.map(({ name, left, top, size, degrees }) => (
          <Image
            key={name}
            source={ILLUSTRATIONS[name]}
            contentFit="contain"
            style={{
              position: 'absolute',
              left: `${left}%`,
              top: `${top - (size * (HEIGHT_TO_SIZE_RATIO - 1)) / 2}%`,
              width: `${size}%`,
              height: `${size * HEIGHT_TO_SIZE_RATIO}%`,
              transform: [{ rotate: `${degrees}deg` }],
            }}
          />
        ))}
      </View>
    </BoardSurface>
  );
}
