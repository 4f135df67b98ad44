import { createClusters, MAX_UNCLUSTERED_SPAN_DEGREES } from './markerClusters';

const PARK = { lat: 28.4195, lng: -81.5812 };
const STORE_IN_PARK = { lat: 28.4172, lng: -81.5815 };
const OTHER_PARK = { lat: 28.3747, lng: -81.5494 };

const listGroups = (...args: Parameters<typeof createClusters>) =>
  createClusters(...args).map(({ items }) => items);

describe('createClusters', () => {
  it('groups only the locations that are close at a wide span', () => {
    expect(listGroups([PARK, OTHER_PARK, STORE_IN_PARK], 0.125)).toEqual([
      [PARK, STORE_IN_PARK],
      [OTHER_PARK],
    ]);
  });

  it('gives the same clusters for any input order', () => {
    expect(createClusters([STORE_IN_PARK, PARK], 0.125)).toEqual(
      createClusters([PARK, STORE_IN_PARK], 0.125),
    );
  });

  it('separates them at a narrow span', () => {
    expect(listGroups([PARK, STORE_IN_PARK], 0.008)).toEqual([[PARK], [STORE_IN_PARK]]);
  });

  it('separates locations with one coordinate at the narrowest span', () => {
    expect(listGroups([PARK, PARK], MAX_UNCLUSTERED_SPAN_DEGREES)).toEqual([[PARK], [PARK]]);
  });
});
