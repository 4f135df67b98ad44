// The outlines, background patterns and metals of the sample pins, as SVG on a 512 x 512 canvas.
import type { PinDesign } from './designs.ts';

export const METALS = {
  gold: { highlight: '#FFF0B8', light: '#F3D27A', base: '#E2B34C', shade: '#A8741C' },
  silver: { highlight: '#FFFFFF', light: '#E6E9F0', base: '#C3C9D6', shade: '#7C8496' },
  rose: { highlight: '#FFE3D6', light: '#F2BFAA', base: '#DD9C85', shade: '#A5634F' },
  copper: { highlight: '#F7D2A6', light: '#DFA468', base: '#C07F3F', shade: '#7E4A1C' },
};

export function formatPolarPoint(radius: number, turns: number): string {
  const angle = turns * 2 * Math.PI;
  return `${(256 + radius * Math.sin(angle)).toFixed(1)} ${(256 - radius * Math.cos(angle)).toFixed(1)}`;
}

function repeatMarkup(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

const SCALLOP_COUNT = 18;
const scallops = repeatMarkup(
  SCALLOP_COUNT,
  (index) => `A44 44 0 0 1 ${formatPolarPoint(212, (index + 1) / SCALLOP_COUNT)}`,
);

/** `artScale` enlarges the 32-unit artwork. */
export const FRAMES = {
  circle: { path: 'M26 256a230 230 0 1 0 460 0a230 230 0 1 0-460 0Z', artScale: 8.8 },
  scallop: { path: `M${formatPolarPoint(212, 0)}${scallops}Z`, artScale: 8.4 },
  shield: { path: 'M256 26L452 84V262C452 372 368 452 256 490C144 452 60 372 60 262V84Z', artScale: 8.4 },
  arch: { path: 'M76 478V210a180 180 0 0 1 360 0V478Z', artScale: 8.4 },
  hexagon: { path: 'M256 22L458 139V373L256 490L54 373V139Z', artScale: 8.4 },
  ticket: { path: 'M26 106H486V218a38 38 0 0 0 0 76V406H26V294a38 38 0 0 0 0-76Z', artScale: 7.6 },
  square: {
    path: 'M110 50H402q60 0 60 60V402q0 60-60 60H110q-60 0-60-60V110q0-60 60-60Z',
    artScale: 9.2,
  },
};

const SPARKLES = [
  [130, 170, 13],
  [385, 160, 16],
  [115, 320, 10],
  [395, 330, 11],
  [256, 82, 11],
] as const;

export function drawSparkle(x: number, y: number, radius: number, color: string): string {
  const tips = [`${x + radius} ${y}`, `${x} ${y + radius}`, `${x - radius} ${y}`, `${x} ${y - radius}`];
  return `<path d="M${x} ${y - radius}${tips.map((tip) => `Q${x} ${y} ${tip}`).join('')}Z" fill="${color}"/>`;
}

export function drawPattern({ pattern, metal }: Pick<PinDesign, 'pattern' | 'metal'>): string {
  if (pattern === 'stars') {
    return SPARKLES.map(([x, y, radius]) => drawSparkle(x, y, radius, METALS[metal].light)).join('');
  }
  const drawRay = (index: number) =>
    `<path d="M256 256L${formatPolarPoint(400, index / 14)}L${formatPolarPoint(400, (index + 0.5) / 14)}Z"/>`;
  const drawDot = (index: number) => {
    const row = Math.floor(index / 11);
    return `<circle cx="${(index % 11) * 52 + (row % 2) * 26 - 4}" cy="${row * 45 + 31}" r="8"/>`;
  };
  const shapes = pattern === 'rays' ? repeatMarkup(14, drawRay) : repeatMarkup(121, drawDot);
  return `<g fill="#fff" opacity=".19">${shapes}</g>`;
}
