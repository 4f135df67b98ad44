// The offer that the composer holds, and the changes that can be made to it.
import type { OfferInput, TradeMethod, TradeOffer } from '../../api/generated';
import { getUnitsKey, splitTradeItems, type TradeSides, type TradeUnits } from '../../utils/tradeLabels';

export type DraftSide = keyof TradeSides;

export interface OfferDraft extends TradeSides {
  method: TradeMethod;
}

/** A counter-offer starts with the terms that it answers. */
export function createDraft(accountId: string | null, counteredOffer?: TradeOffer): OfferDraft {
  return {
    method: counteredOffer?.method ?? 'postal',
    ...splitTradeItems(counteredOffer ?? { items: [] }, accountId),
  };
}

export function findDraftItem(items: TradeUnits[], units: TradeUnits): TradeUnits | undefined {
  return items.find((item) => getUnitsKey(item) === getUnitsKey(units));
}

/** A quantity of 0 removes the pin. */
export function setDraftQuantity(
  draft: OfferDraft,
  side: DraftSide,
  units: TradeUnits,
  quantity: number,
): OfferDraft {
  const existingItem = findDraftItem(draft[side], units);
  const items = existingItem
    ? draft[side].map((item) => (item === existingItem ? { ...item, quantity } : item))
    : [...draft[side], { pin: units.pin, condition: units.condition, quantity }];
  return { ...draft, [side]: items.filter((item) => item.quantity > 0) };
}

export function toOfferTerms({
  method,
  givenItems,
  receivedItems,
}: OfferDraft): Omit<OfferInput, 'recipientId'> {
  const toInput = ({ pin, condition, quantity }: TradeUnits) => ({ pinId: pin.id, condition, quantity });
  return { method, givenItems: givenItems.map(toInput), requestedItems: receivedItems.map(toInput) };
}
