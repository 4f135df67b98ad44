// The details of a suggested pin that has only a name, for tests.
import type { PinDetails } from '../pin-details.ts';

export function createPinDetails(name: string): PinDetails {
  return {
    name,
    setName: null,
    seriesName: null,
    characterNames: [],
    releaseDate: null,
    editionType: 'unknown',
    editionSize: null,
    origin: null,
  };
}
