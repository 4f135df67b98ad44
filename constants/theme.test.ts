import { BOARD_COLORS, COLORS, TONES, type ColorName } from './theme';

/** WCAG 2's relative luminance of a #RRGGBB colour. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const CANVASES = ['background', 'surface', 'surfaceMuted'];
const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'link', 'danger', 'success', 'warning', 'info'].flatMap((text) =>
    CANVASES.map((canvas) => [text, canvas]),
  ),
  ...Object.values(TONES).map(({ color, background }) => [color.slice(1), background.slice(1)]),
  ['text', 'selected'],
  ['background', 'text'],
  ['background', 'link'],
] as [ColorName, ColorName][];

describe.each(['light', 'dark'] as const)('the %s theme', (themeName) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrast(COLORS[themeName][text], COLORS[themeName][background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.entries(BOARD_COLORS))(
  'text on %s has a contrast of at least 4.5',
  (_material, { text, base }) => {
    expect(getContrast(text, base)).toBeGreaterThanOrEqual(4.5);
  },
);
