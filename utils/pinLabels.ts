// The collector's words for a catalog pin's edition.
import type { Pin } from '../api/generated';
import { formatNumber } from './format';

type Edition = Pick<Pin, 'editionType' | 'editionSize'>;

export const EDITION_LABELS: Record<Pin['editionType'], string> = {
  limited: 'Limited edition',
  limited_release: 'Limited release',
  open: 'Open edition',
  unknown: 'Unknown edition',
};

/** "LE 1,500", with a no-break space, or the edition's name; null where it is unknown. */
export function formatEdition({ editionType, editionSize }: Edition): string | null {
  if (editionType === 'limited' && editionSize !== null) return `LE\u00a0${formatNumber(editionSize)}`;
  return editionType === 'unknown' ? null : EDITION_LABELS[editionType];
}

/** The line under a tile: a numbered edition says most, then the set. */
export function formatPinCaption(pin: Edition & Pick<Pin, 'set'>): string {
  const edition = formatEdition(pin);
  return (pin.editionSize === null ? (pin.set?.name ?? edition) : edition) ?? 'Single pin';
}
