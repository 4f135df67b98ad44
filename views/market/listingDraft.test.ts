import { createEmptyDraft, createListingInput, validatePhotos, validateQuantity } from './listingDraft';

const DRAFT = { ...createEmptyDraft('new', true), price: '12,50' };

test('a price typed with a comma is sent in cents', () => {
  expect(createListingInput('pin', DRAFT).priceCents).toBe(1250);
});

test('a trade-only listing drops a price typed earlier', () => {
  expect(createListingInput('pin', { ...DRAFT, kind: 'trade' }).priceCents).toBeNull();
});

test('a collector who cannot sell starts with a trade listing', () => {
  expect(createEmptyDraft('new', false).kind).toBe('trade');
});

test.each([
  ['1', true],
  ['2', 'You only own 1.'],
  ['0', 'Enter 1 or more.'],
  ['1.5', 'Enter 1 or more.'],
])('owning one, the quantity %s gives %s', (text, expected) => {
  expect(validateQuantity(text, 1)).toBe(expected);
});

test('a photo that is not uploaded blocks saving', () => {
  expect(validatePhotos([{ uri: 'file:///front.jpg', url: null }])).toMatch(/aren’t uploaded/);
});
