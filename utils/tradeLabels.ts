// The collector's words for a trade's terms and status, and for a trade match.
import type { TradeItem, TradeMatch, TradeMethod, TradeOffer, TradeStatus } from '../api/generated';
import type { Tone } from '../constants/theme';
import { shortenName } from './collectorLabels';
import { formatEstimate, formatNumber } from './format';

export type TradeUnits = Pick<TradeItem, 'pin' | 'condition' | 'quantity'>;

/** Both sides of a trade, from the viewer's position. */
export interface TradeSides {
  givenItems: TradeUnits[];
  receivedItems: TradeUnits[];
}

export const TRADE_METHOD_LABELS: Record<TradeMethod, string> = { postal: 'By mail', in_person: 'In person' };

const STATUS_BADGES: Record<TradeStatus, { label: string; tone: Tone }> = {
  offered: { label: 'Waiting for reply', tone: 'muted' },
  accepted: { label: 'Accepted', tone: 'info' },
  in_progress: { label: 'Under way', tone: 'info' },
  in_review: { label: 'With a moderator', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  declined: { label: 'Declined', tone: 'muted' },
  countered: { label: 'Countered', tone: 'muted' },
  withdrawn: { label: 'Withdrawn', tone: 'muted' },
  expired: { label: 'Expired', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};

export function getTradeBadge(
  { status, recipientId }: TradeOffer,
  accountId: string | null,
): { label: string; tone: Tone } {
  return status === 'offered' && recipientId === accountId
    ? { label: 'Waiting for you', tone: 'warning' }
    : STATUS_BADGES[status];
}

/** From acceptance until the trade closes, both sides' pins are held. */
export function isTradeAgreed({ status }: Pick<TradeOffer, 'status'>): boolean {
  return status === 'accepted' || status === 'in_progress' || status === 'in_review';
}

export function splitTradeItems({ items }: Pick<TradeOffer, 'items'>, accountId: string | null): TradeSides {
  return {
    givenItems: items.filter((item) => item.giverId === accountId),
    receivedItems: items.filter((item) => item.giverId !== accountId),
  };
}

export const getUnitsKey = ({ pin, condition }: TradeUnits) => `${pin.id}/${condition}`;

/** "about $41", with a plus where some pins have no value data. Null where none has any. */
export function formatTradeValue(items: TradeUnits[]): string | null {
  const currency = items.find(({ pin }) => pin.marketValue)?.pin.marketValue?.currency;
  if (!currency) return null;
  const valuedItems = items.filter(({ pin }) => pin.marketValue?.currency === currency);
  const cents = valuedItems.reduce(
    (sum, { pin, quantity }) => sum + (pin.marketValue?.medianCents ?? 0) * quantity,
    0,
  );
  return `about ${formatEstimate(cents, currency)}${valuedItems.length < items.length ? '+' : ''}`;
}

export function listPinNames(items: TradeUnits[]): string {
  return items.map(({ pin, quantity }) => (quantity > 1 ? `${quantity} ${pin.name}` : pin.name)).join(', ');
}

export function describeMatch({ collector, partnerPins, ownPins }: TradeMatch): string {
  const theirs = `${shortenName(collector.displayName)} has ${formatNumber(partnerPins.count)} you want.`;
  return ownPins.count > 0 ? `${theirs} You have ${formatNumber(ownPins.count)} they want.` : theirs;
}
