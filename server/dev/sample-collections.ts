// What the sample collectors own, wish for and put on boards. Names refer to the sample catalog.
import type { BoardFields } from '../src/modules/collection/schemas.ts';

export interface SampleCollection {
  /** Owned in the order given, newest first, before the pins of `setCounts`. */
  pins: string[];
  /** How many pins of each set are owned, from its first catalog number. */
  setCounts: Record<string, number>;
  /** Quantities other than 1. */
  quantities: Record<string, number>;
  /** One unit of each is for trade. */
  forTrade: string[];
  notes?: Record<string, string>;
  wishes: Record<'grail' | 'high' | 'normal', string[]>;
  boards: (BoardFields & { pins?: string[]; sets?: string[] })[];
}

export const SAMPLE_COLLECTIONS: Record<string, SampleCollection> = {
  maya: {
    pins: [
      'Midnight Castle 2027',
      'Finch the Fox',
      'Boo Crew',
      'Orbit Express',
      'Vanilla Swirl',
      'Ember’s Parade',
      'Railroad Ticket',
      'Stardust',
      'Royal Crest',
      'Sprinkle Donut',
      'Salted Pretzel',
      'Rainbow Pop',
      'Corner Dog',
      'Warm Cookie',
      'Popcorn Bucket',
      'Toadstool Cottage',
      'Bramble the Hedgehog',
      'Hazel’s Harvest',
      'Forest Prince',
      'Sky Wheel',
      'Tea Party',
    ],
    setCounts: {
      'Castle Nights': 8,
      'Haunted Hollow': 8,
      Skywatchers: 8,
      'Storybook Creatures': 6,
      'Boardwalk Diner': 4,
      'Ticket Book': 5,
      'Winter Lights': 8,
      'Jungle River': 3,
      'Collector Archive': 6,
    },
    quantities: { 'Midnight Castle 2027': 2, 'Vanilla Swirl': 3, 'Sleepy Moon': 2, 'Grinning Jack': 2 },
    forTrade: ['Boo Crew', 'Vanilla Swirl', 'Sleepy Moon', 'Grinning Jack', 'Double Stack'],
    notes: {
      'Midnight Castle 2027': 'Queued from five in the morning on release day.',
      'Finch the Fox': 'My very first trade.',
    },
    wishes: {
      grail: ['Night Watch Owl', 'The Kraken'],
      high: ['Ringed World', 'Carousel Waltz', 'Berry Cupcake'],
      normal: ['Red Lantern', 'Moon Jelly', 'Fuji Morning'],
    },
    boards: [
      {
        name: 'Castles',
        isPublic: true,
        background: 'navy',
        pins: ['Midnight Castle 2027', 'Royal Crest', 'Ember’s Parade', 'Stardust'],
        sets: ['Castle Nights', 'Storybook Creatures'],
      },
      {
        name: 'Snack run',
        isPublic: true,
        background: 'cork',
        pins: ['Sprinkle Donut', 'Salted Pretzel', 'Vanilla Swirl', 'Popcorn Bucket'],
        sets: ['Park Treats', 'Boardwalk Diner'],
      },
      {
        name: 'Woodland',
        isPublic: false,
        background: 'green',
        pins: ['Finch the Fox', 'Toadstool Cottage', 'Mango the Parrot'],
        sets: ['Woodland Friends', 'Jungle River'],
      },
      {
        name: 'After dark',
        isPublic: false,
        background: 'plum',
        pins: ['Boo Crew', 'Sleepy Moon', 'Orbit Express', 'Sky Wheel'],
        sets: ['Haunted Hollow'],
      },
      {
        name: 'From the archive, before the renovation',
        isPublic: true,
        background: 'cork',
        sets: ['Collector Archive'],
      },
    ],
  },
  theo: {
    pins: [
      'Night Watch Owl',
      'Ringed World',
      'Pride Crest',
      'Tea Party',
      'Carousel Waltz',
      'Berry Cupcake',
      'Midnight Castle 2027',
    ],
    setCounts: {
      'Star Port': 8,
      'Pixel Arcade': 8,
      'Pirate Cove': 6,
      'Field Day': 5,
      'Park Transit': 4,
      'Dino Valley': 7,
    },
    quantities: {
      'Ringed World': 3,
      'Tea Party': 4,
      'Carousel Waltz': 2,
      'Berry Cupcake': 2,
      'Player One': 3,
      'Rex Rules': 2,
    },
    forTrade: ['Night Watch Owl', 'Berry Cupcake', 'Player One', 'Rex Rules'],
    wishes: {
      grail: ['Boo Crew'],
      high: ['Vanilla Swirl', 'Amber Beetle'],
      normal: ['Sands of Time', 'Half Pipe'],
    },
    boards: [
      { name: 'Launch pad', isPublic: true, background: 'navy', sets: ['Star Port'] },
      { name: 'Game room', isPublic: true, background: 'plum', sets: ['Pixel Arcade', 'Field Day'] },
    ],
  },
  ines: {
    pins: [
      'Café Croissant',
      'The Kraken',
      'Stardust',
      'Swan Lake Glide',
      'Moon Jelly',
      'Pineapple Float',
      'Midnight Castle 2027',
    ],
    setCounts: {
      'Spring Garden Festival': 8,
      'Passport Stamps': 6,
      'Anniversary Gala': 7,
      'Backlot Studio': 4,
      'Orchard Market': 5,
    },
    quantities: { 'Café Croissant': 3, 'Queen’s Rose': 2, 'Tulip Time': 2, 'Moon Jelly': 2 },
    forTrade: ['Café Croissant', 'The Kraken', 'Moon Jelly', 'Tulip Time'],
    wishes: {
      grail: ['Golden Rosette'],
      high: ['Sleepy Moon', 'Nesting Dolls'],
      normal: ['Grinning Jack', 'Red Lantern'],
    },
    boards: [
      {
        name: 'Le jardin',
        isPublic: true,
        background: 'green',
        sets: ['Spring Garden Festival', 'Orchard Market'],
      },
      { name: 'Gala night', isPublic: true, background: 'plum', sets: ['Anniversary Gala'] },
    ],
  },
  kenji: {
    pins: ['Fuji Morning', 'Torii Gate', 'Shaved Ice', 'Cherry Blossom Walk', 'Ringed World'],
    setCounts: { 'Lantern Festival': 8, 'Coral Lagoon': 8, 'Harbor Days': 7, Bandstand: 3 },
    quantities: { 'Fuji Morning': 2, 'Red Lantern': 3, 'Shaved Ice': 2, 'Bao the Panda': 2 },
    forTrade: ['Fuji Morning', 'Red Lantern', 'Shaved Ice', 'Bao the Panda', 'Ringed World'],
    wishes: {
      grail: ['Catch of the Day'],
      high: ['Boo Crew', 'Double Stack'],
      normal: ['Café Croissant', 'Player One'],
    },
    boards: [
      { name: 'Festival lights', isPublic: true, background: 'plum', sets: ['Lantern Festival'] },
      { name: 'By the water', isPublic: true, background: 'navy', sets: ['Coral Lagoon', 'Harbor Days'] },
    ],
  },
};
