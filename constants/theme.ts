// Every colour, size and duration of the design. LOOK.md describes how they are used.

const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F2ECE1',
  border: '#E7E0D4',
  text: '#201B16',
  textSecondary: '#6F665B',
  selected: '#FFDBB2',
  onSelected: '#5C3000',
  link: '#B04A0C',
  progress: '#E8903A',
  success: '#1B6B3F',
  successSurface: '#DDF3E4',
  info: '#14599E',
  infoSurface: '#E1F0FF',
  warning: '#7A5200',
  warningSurface: '#FFEDBE',
  danger: '#B3261E',
  dangerSurface: '#FFE5E5',
  scrim: 'rgba(21, 18, 15, 0.55)',
  onScrim: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type ColorToken = `$${ColorName}`;

const darkColors: Record<ColorName, string> = {
  background: '#15120F',
  surface: '#211D19',
  surfaceMuted: '#2A251F',
  border: '#383129',
  text: '#F6F0E7',
  textSecondary: '#ABA093',
  selected: '#5A3A17',
  onSelected: '#FFDBB2',
  link: '#FFB067',
  progress: '#E8903A',
  success: '#7FD6A0',
  successSurface: '#16341F',
  info: '#8CC4FF',
  infoSurface: '#132C46',
  warning: '#F5CF6B',
  warningSurface: '#3D300B',
  danger: '#FF9C94',
  dangerSurface: '#451A17',
  scrim: 'rgba(0, 0, 0, 0.62)',
  onScrim: '#FFFFFF',
};

export const COLORS = { light: lightColors, dark: darkColors };

/** Pairs of a text colour and the surface that it is readable on. */
export const TONES = {
  neutral: { color: '$text', background: '$surface' },
  muted: { color: '$textSecondary', background: '$surfaceMuted' },
  selected: { color: '$onSelected', background: '$selected' },
  success: { color: '$success', background: '$successSurface' },
  info: { color: '$info', background: '$infoSurface' },
  warning: { color: '$warning', background: '$warningSurface' },
  danger: { color: '$danger', background: '$dangerSurface' },
} as const satisfies Record<string, { color: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;

/** Board materials are the same in both themes. `detail` draws the pinholes and the frame. */
export const BOARD_COLORS = {
  cork: { base: '#D9B585', detail: '#B98D55', text: '#3F2200' },
  navy: { base: '#22345C', detail: '#3A5083', text: '#FFFFFF' },
  green: { base: '#2C5443', detail: '#447360', text: '#FFFFFF' },
  plum: { base: '#5B2C47', detail: '#7D4664', text: '#FFFFFF' },
} as const;

export type BoardMaterial = keyof typeof BOARD_COLORS;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, field: 14, tile: 16, card: 20, sheet: 28, pill: 999 } as const;
export const SIZE = { chip: 36, touch: 44, control: 52, thumbnail: 56, preview: 112 } as const;
export const ICON_SIZE = { tiny: 12, small: 16, medium: 20, large: 24, huge: 40 } as const;
export const DURATION_MS = { imageFade: 120, headerFade: 120, sheetClose: 160, sheetOpen: 220 } as const;

/** One family per weight, because Android cannot select a weight within a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const MAX_FONT_SCALE = 2;
/** For headings, which start large: at twice the size, a long word no longer fits a line. */
export const MAX_HEADING_FONT_SCALE = 1.5;
/** For buttons, chips and search fields, which sit in bars that must leave room for the content. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
/** For text in a box that cannot grow with it, such as a tab label or a badge on a tile. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
