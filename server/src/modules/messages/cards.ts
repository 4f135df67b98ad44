// Turns the references that messages store into cards, with a fixed number of statements.
import type { Executor } from '../../db/database.ts';
import { loadPinsById } from '../catalog/load-pins.ts';
import { loadListings } from '../listings/load-listings.ts';
import { loadTradeOffers } from '../trades/load-trades.ts';
import type { CardReference, MessageCard } from './schemas.ts';

const UNAVAILABLE_CARD: MessageCard = { type: 'unavailable' };

/** Returns a function that resolves any of `references`. */
export async function loadCards(
  executor: Executor,
  references: CardReference[],
): Promise<(reference: CardReference) => MessageCard> {
  const pinsById = await loadPinsById(
    executor,
    references.flatMap((reference) => (reference.type === 'pin' ? reference.pinId : [])),
  );
  const listings = await loadListings(
    executor,
    references.flatMap((reference) => (reference.type === 'listing' ? reference.listingId : [])),
  );
  const offers = await loadTradeOffers(
    executor,
    references.flatMap((reference) => (reference.type === 'trade' ? reference.tradeId : [])),
  );
  return (reference) => {
    switch (reference.type) {
      case 'pin': {
        const pin = pinsById.get(reference.pinId);
        return pin ? { type: 'pin', pin } : UNAVAILABLE_CARD;
      }
      case 'trade': {
        const trade = offers.find(({ id }) => id === reference.tradeId);
        return trade ? { type: 'trade', trade } : UNAVAILABLE_CARD;
      }
      case 'listing': {
        const listing = listings.find(({ id, status }) => id === reference.listingId && status !== 'removed');
        return listing ? { type: 'listing', listing } : UNAVAILABLE_CARD;
      }
    }
  };
}
