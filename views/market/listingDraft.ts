// A listing as its form holds it, and its conversions from and to the API's shapes.
import type { Condition, Listing, ListingInput, ListingKind } from '../../api/generated';
import { formatPriceInput, parsePriceInput } from '../../utils/priceInput';

export interface DraftPhoto {
  /** The local file, or the media path of a photo that the listing already had. It identifies the photo. */
  uri: string;
  /** Set once it is uploaded. */
  url: string | null;
}

export interface ListingDraft {
  kind: ListingKind;
  condition: Condition;
  price: string;
  quantity: string;
  description: string;
  photos: DraftPhoto[];
}

export function createEmptyDraft(condition: Condition, canSell: boolean): ListingDraft {
  return {
    kind: canSell ? 'sale' : 'trade',
    condition,
    price: '',
    quantity: '1',
    description: '',
    photos: [],
  };
}

export function createDraftFromListing({
  kind,
  condition,
  priceCents,
  quantity,
  description,
  photoUrls,
}: Listing): ListingDraft {
  const photos = photoUrls.map((url) => ({ uri: url, url }));
  return {
    kind,
    condition,
    price: formatPriceInput(priceCents),
    quantity: String(quantity),
    description,
    photos,
  };
}

export function createListingInput(
  pinId: string,
  { kind, condition, price, quantity, description, photos }: ListingDraft,
): ListingInput {
  return {
    pinId,
    kind,
    condition,
    description,
    priceCents: kind === 'trade' ? null : parsePriceInput(price),
    quantity: Number(quantity),
    photoUrls: photos.flatMap((photo) => photo.url ?? []),
  };
}

export function validateQuantity(text: string, ownedQuantity: number): string | true {
  if (!/^\d+$/.test(text.trim()) || Number(text) < 1) return 'Enter 1 or more.';
  return Number(text) <= ownedQuantity || `You only own ${ownedQuantity}.`;
}

export function validatePhotos(photos: DraftPhoto[]): string | true {
  if (photos.length === 0) return 'Add at least one photo.';
  return (
    photos.every((photo) => photo.url) ||
    'Some photos aren’t uploaded yet. Wait for them, retry or remove them.'
  );
}
