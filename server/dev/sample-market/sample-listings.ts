// What the sample collectors sell, say and have bought. Names refer to their sample collections.
import type { ListingInput, ShippingFees } from '../../src/modules/listings/schemas.ts';
import type { Address } from '../../src/modules/orders/schemas.ts';

export const SAMPLE_SHIPPING: Record<string, ShippingFees> = {
  theo: { domesticCents: 450, internationalCents: 1_400 },
  maya: { domesticCents: 0, internationalCents: null },
  ines: { domesticCents: 300, internationalCents: 800 },
};

const US_ADDRESS = { line2: '', country: 'US' };

export const SAMPLE_ADDRESSES: Record<string, Address> = {
  maya: {
    ...US_ADDRESS,
    name: 'Maya Okafor',
    line1: '12 Example Lane',
    city: 'Orlando',
    region: 'FL',
    postalCode: '32801',
  },
  theo: {
    ...US_ADDRESS,
    name: 'Theo Brandt',
    line1: '480 Sample Street',
    city: 'Portland',
    region: 'OR',
    postalCode: '97205',
  },
  ines: {
    name: 'Inès Moreau',
    line1: '8 rue de l’Exemple',
    line2: '',
    city: 'Paris',
    region: '',
    postalCode: '75011',
    country: 'FR',
  },
};

export interface SampleListing extends Pick<ListingInput, 'kind' | 'priceCents'> {
  seller: string;
  pinName: string;
  quantity?: number;
  isPaused?: boolean;
  description?: string;
  comments?: [author: string, body: string][];
}

/** Newest first. */
export const SAMPLE_LISTINGS: SampleListing[] = [
  {
    seller: 'theo',
    pinName: 'Night Watch Owl',
    kind: 'both',
    priceCents: 1_650,
    description: 'Still on its card, never worn. The back stamp is crisp and the post is straight.',
    comments: [
      ['ines', 'Does it come with the original rubber back?'],
      ['theo', 'It does, and the backer card too.'],
    ],
  },
  {
    seller: 'theo',
    pinName: 'Ringed World',
    kind: 'sale',
    priceCents: 1_400,
    quantity: 3,
    description: 'Doubles from a mystery box. Opened once.',
  },
  {
    seller: 'theo',
    pinName: 'Pride Crest',
    kind: 'sale',
    priceCents: 2_250,
    description: 'Displayed on a board, never traded.',
  },
  {
    seller: 'ines',
    pinName: 'Moon Jelly',
    kind: 'both',
    priceCents: 3_200,
    quantity: 2,
    description: 'The enamel really shines in daylight.',
  },
  {
    seller: 'kenji',
    pinName: 'Fuji Morning',
    kind: 'trade',
    priceCents: null,
    description: 'Looking for Boo Crew or anything from Boardwalk Diner.',
  },
  { seller: 'theo', pinName: 'Tea Party', kind: 'sale', priceCents: 900, quantity: 4 },
  {
    seller: 'maya',
    pinName: 'Vanilla Swirl',
    kind: 'both',
    priceCents: 1_200,
    quantity: 2,
    comments: [['theo', 'Would you take a Rex Rules for one?']],
  },
  {
    seller: 'ines',
    pinName: 'Midnight Castle 2027',
    kind: 'sale',
    priceCents: 4_900,
    description: 'Bought on release day. Receipt included.',
  },
  {
    seller: 'ines',
    pinName: 'The Kraken',
    kind: 'trade',
    priceCents: null,
    description: 'Only for a grail of mine. Have a look at my wishlist.',
  },
  {
    seller: 'theo',
    pinName: 'Carousel Waltz',
    kind: 'sale',
    priceCents: 2_600,
    description: 'A faint scratch near the base, visible only up close.',
  },
  { seller: 'ines', pinName: 'Café Croissant', kind: 'both', priceCents: 1_100, quantity: 3 },
  { seller: 'kenji', pinName: 'Red Lantern', kind: 'trade', priceCents: null, quantity: 2 },
  { seller: 'theo', pinName: 'Player One', kind: 'both', priceCents: 3_800, quantity: 2 },
  { seller: 'theo', pinName: 'Midnight Castle 2027', kind: 'sale', priceCents: 3_900 },
  { seller: 'kenji', pinName: 'Bao the Panda', kind: 'trade', priceCents: null },
  { seller: 'maya', pinName: 'Grinning Jack', kind: 'sale', priceCents: 1_500, isPaused: true },
  { seller: 'maya', pinName: 'Sleepy Moon', kind: 'sale', priceCents: 3_500 },
  { seller: 'ines', pinName: 'Queen’s Rose', kind: 'sale', priceCents: 1_200 },
  { seller: 'theo', pinName: 'Rex Rules', kind: 'sale', priceCents: 1_300 },
];

export interface SampleOrder {
  buyer: string;
  seller: string;
  pinNames: string[];
  status: 'paid' | 'shipped' | 'completed';
  ageDays: number;
}

/** Oldest first. Each buys one unit of each listing. */
export const SAMPLE_ORDERS: SampleOrder[] = [
  { buyer: 'maya', seller: 'ines', pinNames: ['Queen’s Rose'], status: 'completed', ageDays: 12 },
  { buyer: 'ines', seller: 'theo', pinNames: ['Rex Rules'], status: 'completed', ageDays: 9 },
  { buyer: 'theo', seller: 'maya', pinNames: ['Sleepy Moon'], status: 'completed', ageDays: 8 },
  { buyer: 'maya', seller: 'theo', pinNames: ['Player One', 'Tea Party'], status: 'shipped', ageDays: 3 },
  { buyer: 'ines', seller: 'theo', pinNames: ['Ringed World'], status: 'paid', ageDays: 1 },
];
