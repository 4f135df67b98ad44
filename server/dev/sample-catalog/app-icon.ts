// Draws the app's mark as SVG: a gold-rimmed enamel pin with a star, hanging from an orange lanyard.
import { drawSparkle, formatPolarPoint, METALS } from './pin-shapes.ts';

const NAVY = '#22345C';
const { highlight, light, base, shade } = METALS.gold;
const starPoints = Array.from({ length: 10 }, (_, index) =>
  formatPolarPoint(index % 2 ? 76 : 158, index / 10),
);
const STAR_PATH = `M${starPoints.join('L')}Z`;
const starFacets = starPoints
  .map((point, index) => (index % 2 ? '' : `M256 256L${point}L${starPoints[index + 1]}Z`))
  .join('');

/** `strapTop` is the y coordinate at which the two straps end. */
function drawMark(strapTop: number): string {
  const drawStrap = (direction: number, color: string) => {
    const line = `M${512 + direction * (290 - strapTop) * 0.62} ${strapTop}L512 290`;
    return `<path d="${line}" stroke="${color}" stroke-width="112" stroke-linecap="round"/>
      <path d="${line}" stroke="#FFDBB2" stroke-width="9" stroke-dasharray="26 20" stroke-linecap="round"/>`;
  };
  return `<linearGradient id="gold" x2="1" y2="1"><stop stop-color="${highlight}"/><stop offset=".35" stop-color="${base}"/>
      <stop offset=".55" stop-color="${light}"/><stop offset="1" stop-color="${shade}"/></linearGradient>
    ${drawStrap(1, '#C96F1E')}${drawStrap(-1, '#F0973C')}
    <circle cx="512" cy="374" r="38" fill="none" stroke="url(#gold)" stroke-width="20"/>
    <rect x="438" y="270" width="148" height="80" rx="20" fill="url(#gold)"/>
    <g transform="translate(256 394)">
      <circle cx="259" cy="266" r="252" fill="${shade}"/><circle cx="256" cy="256" r="252" fill="url(#gold)"/>
      <circle cx="256" cy="256" r="216" fill="#2F55A4" stroke="${shade}" stroke-width="5"/>
      <path d="M74 372A216 216 0 0 1 372 74Z" fill="#fff" opacity=".12"/>
      <path d="${STAR_PATH}" fill="#FFF8E8" stroke="url(#gold)" stroke-width="20" stroke-linejoin="round"/>
      <path d="${starFacets}" fill="${base}" opacity=".45"/>
      ${drawSparkle(366, 126, 22, light)}${drawSparkle(108, 312, 16, light)}</g>`;
}

function wrapSvg(content: string, size = 1024): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="${size}" height="${size}">${content}</svg>`;
}

function drawScaledMark(scale: number): string {
  return wrapSvg(
    `<g transform="translate(512 512) scale(${scale}) translate(-512 -480)">${drawMark(100)}</g>`,
  );
}

export const APP_ICON_SVG = wrapSvg(`<rect width="1024" height="1024" fill="${NAVY}"/>${drawMark(-80)}`);
/** Android's safe zone is the central circle of 61% of the width. */
export const ADAPTIVE_ICON_SVG = drawScaledMark(0.66);
export const SPLASH_ICON_SVG = drawScaledMark(1.1);
export const NOTIFICATION_ICON_SVG = wrapSvg(
  `<path d="M340 90L512 330L684 90" fill="none" stroke="#fff" stroke-width="110" stroke-linecap="round" stroke-linejoin="round"/>
  <path transform="translate(512 670) scale(1.25) translate(-256 -256)" fill="#fff" fill-rule="evenodd"
    d="M16 256a240 240 0 1 0 480 0a240 240 0 1 0-480 0Z${STAR_PATH}"/>`,
  96,
);
