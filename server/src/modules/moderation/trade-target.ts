// How a problem with a trade is shown to a moderator, who completes it, cancels it or lets it continue.
import { isAnyId } from '../../db/queries.ts';
import { applyTradeEvent } from '../trades/apply-trade-event.ts';
import { loadSides, loadTradeOffers } from '../trades/load-trades.ts';
import type { TradeOffer, TradeSide } from '../trades/schemas.ts';
import { trades } from '../trades/tables.ts';
import { lockTrade } from '../trades/trade-rows.ts';
import { canApplyEvent, type TradeEvent } from '../trades/trade-transitions.ts';
import type { TargetEffect, TargetHandler } from './target-handler.ts';

/** Leaves out the address, which only the two sides see. */
function describeSide(
  { collector, sentAt, receivedAt, trackingNote }: TradeSide,
  items: TradeOffer['items'],
): string {
  const givenPins = items
    .filter(({ giverId }) => giverId === collector.id)
    .map(({ quantity, pin }) => `${quantity} × ${pin.name}`);
  const progress = [
    sentAt && `Sent ${sentAt.slice(0, 10)}`,
    trackingNote && `Tracking: ${trackingNote}`,
    receivedAt ? 'Confirmed receipt' : 'Has not confirmed receipt',
  ];
  const name = collector.handle ? `@${collector.handle}` : collector.displayName;
  return `${name} gives ${givenPins.join(', ')}\n${progress.filter(Boolean).join(' · ')}`;
}

function createEffect(event: TradeEvent): TargetEffect {
  return async (transaction, { id }, now) =>
    applyTradeEvent(transaction, await lockTrade(transaction, id), event, now);
}

/** For an event that only some of a reported trade's statuses need. */
function createOptionalEffect(event: TradeEvent): TargetEffect {
  return async (transaction, { id }, now) => {
    const trade = await lockTrade(transaction, id);
    if (canApplyEvent(trade, event)) await applyTradeEvent(transaction, trade, event, now);
  };
}

export const tradeTarget: TargetHandler = {
  async loadTargets(executor, ids) {
    const rows = await executor.select().from(trades).where(isAnyId(trades.id, ids));
    const offers = await loadTradeOffers(executor, ids);
    const getSide = await loadSides(executor, ids);
    return rows.map(({ id, number, method, status, proposerId, recipientId }) => {
      const items = offers.find((offer) => offer.id === id)?.items ?? [];
      const sideIds = [proposerId, recipientId];
      return {
        id,
        title: `Trade ${number} · ${method} · ${status}`.replaceAll('_', ' '),
        text: sideIds.map((userId) => describeSide(getSide(id, userId), items)).join('\n\n'),
        imageUrl: items[0]?.pin.thumbnailUrl ?? null,
        path: null,
        ownerId: null,
        reporterIds: sideIds,
        decisions: status === 'in_review' ? ['complete', 'cancel'] : [],
      };
    });
  },
  onReport: createOptionalEffect('escalate'),
  effects: {
    complete: createEffect('complete'),
    cancel: createEffect('annul'),
    dismiss: createOptionalEffect('resume'),
  },
};
