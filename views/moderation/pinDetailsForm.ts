// Converts between a suggested pin's details and the text of its form.
import type { EditionType, PinDetails } from '../../api/generated';

export interface PinDetailsText extends Record<
  'name' | 'setName' | 'seriesName' | 'characterNames' | 'releaseDate' | 'editionSize' | 'origin',
  string
> {
  editionType: EditionType;
}

export function toPinDetailsText(details: Partial<PinDetails>): PinDetailsText {
  return {
    name: details.name ?? '',
    setName: details.setName ?? '',
    seriesName: details.seriesName ?? '',
    characterNames: details.characterNames?.join(', ') ?? '',
    releaseDate: details.releaseDate ?? '',
    editionType: details.editionType ?? 'unknown',
    editionSize: details.editionSize?.toString() ?? '',
    origin: details.origin ?? '',
  };
}

export function toPinDetails(text: PinDetailsText): PinDetails {
  return {
    name: text.name.trim(),
    setName: text.setName.trim() || null,
    seriesName: text.seriesName.trim() || null,
    characterNames: text.characterNames.split(',').flatMap((name) => name.trim() || []),
    releaseDate: text.releaseDate.trim() || null,
    editionType: text.editionType,
    editionSize: (text.editionType === 'limited' && Number(text.editionSize)) || null,
    origin: text.origin.trim() || null,
  };
}
