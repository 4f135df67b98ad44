// Draws an enamel pin as SVG: a metal plate, an optional enamel frame, outlined artwork and a gloss.
import emojiSet from '@iconify-json/fluent-emoji-flat/icons.json' with { type: 'json' };
import type { PinDesign } from './designs.ts';
import { drawPattern, FRAMES, METALS } from './pin-shapes.ts';

export type PinArt = Pick<PinDesign, 'icon' | 'frame' | 'pattern' | 'metal' | 'banner'> & { color: string };

const DIE_CUT_ART_SCALE = 13.4;
const FONT = 'font-family="DejaVu Sans, Verdana, sans-serif" font-weight="bold" text-anchor="middle"';
const icons: Record<string, { body: string } | undefined> = emojiSet.icons;

export function getIconMarkup(icon: string): string {
  const body = icons[icon]?.body;
  if (!body) throw new Error(`icon "${icon}" is not in Fluent Emoji Flat`);
  return body;
}

function drawText(text: string, x: number, y: number, size: number, color: string): string {
  return `<text x="${x}" y="${y}" font-size="${size}" letter-spacing="2" fill="${color}" ${FONT}>${text}</text>`;
}

function drawArtwork(art: PinArt, markup: string, stroke: string, strokeWidth: number): string {
  const scale = art.frame === 'die-cut' ? DIE_CUT_ART_SCALE : FRAMES[art.frame].artScale;
  const offset = 256 - 16 * scale;
  return `<g transform="translate(${offset} ${offset - (art.banner ? 28 : 0)}) scale(${scale})"
    stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linejoin="round">${markup}</g>`;
}

function getSilhouetteMarkup(icon: string): string {
  return getIconMarkup(icon).replace(/fill="#\w+"/g, 'fill="#fff"');
}

function drawPlate(art: PinArt, face: string): string {
  const { highlight, light, base, shade } = METALS[art.metal];
  const outline =
    art.frame === 'die-cut'
      ? drawArtwork(art, getSilhouetteMarkup(art.icon), '#fff', 1.9)
      : `<path d="${FRAMES[art.frame].path}" fill="#fff" stroke="#fff" stroke-width="20" stroke-linejoin="round"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-8 -8 528 528" width="512" height="512"><defs>
    <linearGradient id="plate" gradientUnits="userSpaceOnUse" x1="60" y1="20" x2="450" y2="500">
      <stop stop-color="${highlight}"/><stop offset=".3" stop-color="${base}"/><stop offset=".5" stop-color="${light}"/>
      <stop offset=".8" stop-color="${shade}"/><stop offset="1" stop-color="${base}"/></linearGradient>
    <linearGradient id="line" gradientUnits="userSpaceOnUse" x1="2" y1="0" x2="30" y2="32">
      <stop stop-color="${light}"/><stop offset=".5" stop-color="${base}"/><stop offset="1" stop-color="${shade}"/></linearGradient>
    <linearGradient id="gloss" x2="1" y2="1"><stop stop-color="#fff" stop-opacity=".3"/>
      <stop offset=".42" stop-color="#fff" stop-opacity=".08"/><stop offset=".43" stop-color="#fff" stop-opacity="0"/>
      <stop offset="1" stop-opacity=".12"/></linearGradient>
    <mask id="outline">${outline}</mask>
    <filter id="bevel" x="-10%" y="-10%" width="120%" height="120%"><feGaussianBlur in="SourceAlpha" stdDeviation="3"/>
      <feSpecularLighting surfaceScale="5" specularConstant=".9" specularExponent="26" lighting-color="#fff">
        <feDistantLight azimuth="230" elevation="38"/></feSpecularLighting>
      <feComposite in2="SourceAlpha" operator="in" result="specular"/>
      <feComposite in="SourceGraphic" in2="specular" operator="arithmetic" k2="1" k3=".8"/></filter></defs>
    <g transform="translate(3 6)"><rect width="512" height="512" fill="${shade}" mask="url(#outline)"/></g>
    <g filter="url(#bevel)"><rect width="512" height="512" fill="url(#plate)" mask="url(#outline)"/></g>
    ${face}<rect width="512" height="512" fill="url(#gloss)" mask="url(#outline)"/></svg>`;
}

export function drawPinFront(art: PinArt): string {
  const artwork = getIconMarkup(art.icon);
  if (art.frame === 'die-cut') return drawPlate(art, drawArtwork(art, artwork, 'url(#line)', 0.36));
  const { path } = FRAMES[art.frame];
  const { base, shade } = METALS[art.metal];
  const banner = art.banner
    ? `<rect x="146" y="372" width="220" height="52" rx="26" fill="#FFF8E8" stroke="${base}" stroke-width="7"/>
      ${drawText(art.banner, 256, 408, 28, '#5C3F12')}`
    : '';
  return drawPlate(
    art,
    `<clipPath id="enamel"><path d="${path}"/></clipPath>
    <g transform="translate(256 256) scale(.965) translate(-256 -256)">
      <g clip-path="url(#enamel)"><rect width="512" height="512" fill="${art.color}"/>${drawPattern(art)}</g>
      <path d="${path}" fill="none" stroke="${shade}" stroke-width="2.5"/></g>
    ${drawArtwork(art, getSilhouetteMarkup(art.icon), 'url(#line)', 1.5)}
    ${drawArtwork(art, artwork, 'url(#line)', 0.42)}${banner}`,
  );
}

export function drawPinBack(art: PinArt, stampLines: string[]): string {
  const { light, shade } = METALS[art.metal];
  return drawPlate(
    art,
    `<pattern id="waffle" width="22" height="22" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <rect width="12" height="12" rx="3" fill="${shade}" opacity=".3"/></pattern>
    <rect width="512" height="512" fill="url(#waffle)" mask="url(#outline)"/>
    <circle cx="260" cy="192" r="58" opacity=".25"/><circle cx="256" cy="184" r="56" fill="#26221F"/>
    <circle cx="256" cy="184" r="26" fill="#3E3935" stroke="#151210" stroke-width="4"/>
    <rect x="112" y="300" width="288" height="124" rx="16" fill="${light}" stroke="${shade}" stroke-width="3"/>
    ${stampLines.map((line, index) => drawText(line, 256, 338 + index * 32, 19, '#6B4710')).join('')}`,
  );
}

/** An opaque portrait picture of the pin on its backer card, like many real catalog images. */
export function drawPinOnCard(pinPng: Buffer, cardColor: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="420" height="560">
    <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency=".01 .2" numOctaves="2"/>
      <feColorMatrix values="0 0 0 0 .2 0 0 0 0 .12 0 0 0 0 .05 0 0 0 .7 0"/></filter>
    <filter id="shadow"><feDropShadow dx="3" dy="6" stdDeviation="5" flood-opacity=".45"/></filter>
    <rect width="420" height="560" fill="#A9825A"/><rect width="420" height="560" filter="url(#grain)"/>
    <g transform="rotate(-3 210 280)">
      <rect x="45" y="45" width="330" height="470" rx="18" fill="#F4EEE2" filter="url(#shadow)"/>
      <path d="M45 160V63q0-18 18-18H357q18 0 18 18V160Z" fill="${cardColor}"/>
      <rect x="175" y="64" width="70" height="16" rx="8" fill="#7C5C3B"/>
      ${drawText('PIN TRADING', 210, 130, 28, '#fff')}${drawText('COLLECTOR SERIES', 210, 486, 15, '#6F665B')}
      <image x="70" y="172" width="280" height="280" filter="url(#shadow)"
        href="data:image/png;base64,${pinPng.toString('base64')}"/></g></svg>`;
}
