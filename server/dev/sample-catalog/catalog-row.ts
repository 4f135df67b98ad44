// Turns a pin design into a row of catalog.csv, deriving the id, description and market value.
import { createSeededRandom } from '../seeded-random.ts';
import { createSlug, type PinDesign } from './designs.ts';

const FIRST_EXTERNAL_ID = 10_500;
const EXTERNAL_ID_STEP = 37;
const VALUED_SHARE = 0.75;
const METAL_NAMES = { gold: 'gold-tone', silver: 'silver-tone', rose: 'rose gold', copper: 'antique copper' };

export function listImageFileNames({ name, image }: PinDesign): string[] {
  if (image === 'none') return [];
  const suffixes = image === 'with-back' ? ['', '-back'] : [''];
  return suffixes.map((suffix) => `${createSlug(name)}${suffix}.webp`);
}

function deriveValue(design: PinDesign, editionSize: number | undefined): number[] {
  if (design.value) return design.value.split('/').map(Number);
  const random = createSeededRandom(`value:${design.name}`);
  if (random() > VALUED_SHARE) return [];
  const median = Math.round(random(0.7, 1.5) * (editionSize ? 1400 / Math.sqrt(editionSize) : 13));
  const [low, high] = [median * random(0.55, 0.85), median * random(1.2, 1.8)];
  return [median, low, high, random(3, 40)].map(Math.round);
}

export function createCatalogRow(design: PinDesign, index: number) {
  const editionSize = design.edition_type === 'limited' ? design.edition_size : undefined;
  const [median, low, high, sampleCount] = deriveValue(design, editionSize);
  const finish = design.frame === 'die-cut' ? 'Die-cut hard enamel' : 'Hard enamel';
  return {
    external_id: design.external_id ?? FIRST_EXTERNAL_ID + index * EXTERNAL_ID_STEP,
    name: design.name,
    set: design.set,
    set_pin_count: design.set_pin_count,
    series: design.series,
    characters: design.characters,
    release_date: design.release_date,
    edition_type: design.edition_type,
    edition_size: editionSize,
    origin: design.origin,
    description: `${design.description}. ${finish} on ${METAL_NAMES[design.metal]} metal, with a rubber pin back.`,
    images: listImageFileNames(design).join('|'),
    value_median: median?.toFixed(2),
    value_low: low?.toFixed(2),
    value_high: high?.toFixed(2),
    value_sample_count: sampleCount,
  };
}
