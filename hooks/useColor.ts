// Resolves a theme colour for components that do not take Tamagui tokens.
import { useThemeName } from 'tamagui';
import { COLORS, type ColorName, type ColorToken } from '../constants/theme';

export function useColor(token: ColorToken): string {
  return COLORS[useThemeName()][token.slice(1) as ColorName];
}
