// The font files that the app loads at start-up, by family name.
import Ionicons from '@expo/vector-icons/Ionicons';
import interBold from '@tamagui/font-inter/otf/Inter-Bold.otf';
import interMedium from '@tamagui/font-inter/otf/Inter-Medium.otf';
import interRegular from '@tamagui/font-inter/otf/Inter-Regular.otf';
import interSemiBold from '@tamagui/font-inter/otf/Inter-SemiBold.otf';
import { FONT_FAMILIES } from './theme';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: interRegular,
  [FONT_FAMILIES.medium]: interMedium,
  [FONT_FAMILIES.semibold]: interSemiBold,
  [FONT_FAMILIES.bold]: interBold,
  ...(Ionicons.font as Record<string, number>),
};
