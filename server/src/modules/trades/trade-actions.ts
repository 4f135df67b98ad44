// What a side does to an existing trade. Repeating a step changes nothing.
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import type { Address } from '../orders/schemas.ts';
import { requireVisibleCollector } from '../social/visibility.ts';
import { announceTrade } from './announce-trade.ts';
import { applyTradeEvent } from './apply-trade-event.ts';
import type { TradeAction } from './schemas.ts';
import type { TradeRow, TradeSideRow } from './tables.ts';
import { listSides, lockTrade, updateSide } from './trade-rows.ts';
import { isTradeOverdue, RESERVED_STATUSES, TRADE_TRANSITIONS } from './trade-transitions.ts';

interface TradeStep {
  transaction: Transaction;
  trade: TradeRow;
  ownSide: TradeSideRow;
  partnerSide: TradeSideRow;
  now: Date;
}

function runTradeStep(
  { database, clock }: Dependencies,
  userId: string,
  tradeId: string,
  applyStep: (step: TradeStep) => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const trade = await lockTrade(transaction, tradeId, userId);
    const sides = await listSides(transaction, { tradeId });
    const ownSide = getOnlyRow(sides.filter((side) => side.userId === userId));
    const partnerSide = getOnlyRow(sides.filter((side) => side.userId !== userId));
    await applyStep({ transaction, trade, ownSide, partnerSide, now: clock.now() });
  });
}

function assertReserved({ status }: TradeRow): void {
  if (!RESERVED_STATUSES.includes(status)) {
    throw new ApiError(
      'invalid_transition',
      `This step requires an accepted, open trade, but the status is ${status}`,
    );
  }
}

function assertPostal(trade: TradeRow): void {
  assertReserved(trade);
  if (trade.method !== 'postal') {
    throw new ApiError(
      'invalid_transition',
      `This step requires method postal, but the method is ${trade.method}`,
    );
  }
}

/** A trade that is before a moderator stays there. */
async function recordProgress({ transaction, trade, now }: TradeStep): Promise<void> {
  if (trade.status !== 'in_review') await applyTradeEvent(transaction, trade, 'progress', now);
}

function notifyPartner({ transaction, trade, ownSide, now }: TradeStep, summary: string): Promise<void> {
  return announceTrade(transaction, trade, { actorId: ownSide.userId, summary }, now);
}

const ACTOR_COLUMNS: Record<TradeAction, ('proposerId' | 'recipientId')[]> = {
  accept: ['recipientId'],
  decline: ['recipientId'],
  withdraw: ['proposerId'],
  cancel: ['proposerId', 'recipientId'],
};

export function applyTradeAction(
  dependencies: Dependencies,
  userId: string,
  tradeId: string,
  action: TradeAction,
) {
  return runTradeStep(dependencies, userId, tradeId, async ({ transaction, trade, now }) => {
    if (!ACTOR_COLUMNS[action].some((column) => trade[column] === userId)) {
      throw new ApiError('forbidden', `action ${action} belongs to the other side of trade ${tradeId}`);
    }
    if (trade.status === TRADE_TRANSITIONS[action].to) return;
    if (action === 'accept' && trade.status === 'offered') {
      if (isTradeOverdue(trade, now))
        throw new ApiError('invalid_transition', `Offer ${tradeId} has expired`);
      await requireVisibleCollector(transaction, userId, trade.proposerId);
      await requireVisibleCollector(transaction, trade.proposerId, userId);
    }
    await applyTradeEvent(transaction, trade, action, now, userId);
  });
}

export function setTradeAddress(
  dependencies: Dependencies,
  userId: string,
  tradeId: string,
  address: Address,
) {
  return runTradeStep(dependencies, userId, tradeId, async (step) => {
    const { transaction, trade, ownSide, partnerSide } = step;
    assertPostal(trade);
    if (partnerSide.sentAt)
      throw new ApiError('invalid_transition', 'address cannot change after the other side has sent');
    await updateSide(transaction, ownSide, { address });
    await notifyPartner(step, `${ownSide.address ? 'changed' : 'added'} their address for your trade`);
  });
}

/** Repeating it replaces the tracking note. */
export function markTradeSent(
  dependencies: Dependencies,
  userId: string,
  tradeId: string,
  trackingNote: string,
) {
  return runTradeStep(dependencies, userId, tradeId, async (step) => {
    const { transaction, trade, ownSide, partnerSide, now } = step;
    assertPostal(trade);
    if (!partnerSide.address)
      throw new ApiError('invalid_transition', "Sending requires the other side's address");
    await updateSide(transaction, ownSide, {
      trackingNote: trackingNote || null,
      sentAt: ownSide.sentAt ?? now,
    });
    if (ownSide.sentAt) return;
    await recordProgress(step);
    await notifyPartner(step, 'sent their pins for your trade');
  });
}

/** The second confirmation completes the trade. */
export function confirmTradeReceipt(dependencies: Dependencies, userId: string, tradeId: string) {
  return runTradeStep(dependencies, userId, tradeId, async (step) => {
    const { transaction, trade, ownSide, partnerSide, now } = step;
    if (ownSide.receivedAt) return;
    assertReserved(trade);
    await updateSide(transaction, ownSide, { receivedAt: now });
    if (partnerSide.receivedAt) {
      await applyTradeEvent(transaction, trade, 'complete', now);
      return;
    }
    await recordProgress(step);
    await notifyPartner(step, 'received your pins');
  });
}
