// Registers the design's tokens, themes, fonts and motion with Tamagui.
import { createAnimations } from '@tamagui/animations-react-native';
import { createFont, createTamagui, createTokens } from 'tamagui';
import { COLORS, FONT_FAMILIES, RADIUS, SIZE, SPACE } from './constants/theme';

function createInterFont(family: string) {
  return createFont({ family, size: { true: 15 }, lineHeight: { true: 21 } });
}

export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    space: { ...SPACE, true: SPACE.lg },
    size: { ...SIZE, true: SIZE.touch },
    radius: { ...RADIUS, true: RADIUS.field },
    zIndex: { true: 0 },
  }),
  themes: COLORS,
  fonts: {
    body: createInterFont(FONT_FAMILIES.regular),
    medium: createInterFont(FONT_FAMILIES.medium),
    semibold: createInterFont(FONT_FAMILIES.semibold),
    bold: createInterFont(FONT_FAMILIES.bold),
  },
  animations: createAnimations({ spring: { type: 'spring', damping: 24, mass: 1, stiffness: 250 } }),
  settings: { defaultFont: 'body', styleCompat: 'react-native', disableSSR: true },
});

type AppConfig = typeof tamaguiConfig;
declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface TamaguiCustomConfig extends AppConfig {}
}
