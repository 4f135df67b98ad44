// Gives React Navigation the app's colours, which show behind a screen during a transition.
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { COLORS } from '../constants/theme';

export function createNavigationTheme(themeName: keyof typeof COLORS): Theme {
  const { background, surface, text, border, link } = COLORS[themeName];
  return {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: { background, card: surface, text, border, primary: link, notification: link },
  };
}
