// Sends a trade offer as a card in the two collectors' conversation. An offer reserves nothing.
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError } from '../../http/errors.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { postMessage } from '../messages/post-message.ts';
import { findOrCreateConversation } from '../messages/start-conversation.ts';
import { notifySides } from './announce-trade.ts';
import { applyTradeEvent } from './apply-trade-event.ts';
import { loadTrade } from './load-trades.ts';
import type { OfferInput, Trade } from './schemas.ts';
import { tradeItems, type TradeRow, trades, tradeSides } from './tables.ts';
import { requireTradableUnits } from './tradable-units.ts';

const insertTrade = defineStatement((executor, trade: Placeholders<typeof trades.$inferInsert>) =>
  executor.insert(trades).values(trade).returning(),
);

const insertSides = defineStatement(
  (executor, { id: tradeId, proposerId, recipientId }: Placeholders<TradeRow>) =>
    executor.insert(tradeSides).values([proposerId, recipientId].map((userId) => ({ tradeId, userId }))),
);

async function declineCounteredOffer(
  transaction: Transaction,
  proposerId: string,
  { recipientId, counteredTradeId }: OfferInput,
  now: Date,
): Promise<void> {
  if (!counteredTradeId) return;
  const [offer] = await transaction
    .select()
    .from(trades)
    .where(
      and(
        eq(trades.id, counteredTradeId),
        eq(trades.proposerId, recipientId),
        eq(trades.recipientId, proposerId),
      ),
    );
  if (!offer) throw createValidationError({ counteredTradeId: "is not the recipient's offer to the caller" });
  await applyTradeEvent(transaction, offer, 'counter', now);
}

async function storeOffer(
  transaction: Transaction,
  proposerId: string,
  input: OfferInput,
  now: Date,
): Promise<string> {
  const { clientId, recipientId, method } = input;
  await lockCollections(transaction, [proposerId, recipientId]);
  if (clientId) {
    const [stored] = await transaction
      .select({ id: trades.id })
      .from(trades)
      .where(and(eq(trades.proposerId, proposerId), eq(trades.clientId, clientId)));
    if (stored) return stored.id;
  }
  const conversationId = await findOrCreateConversation(transaction, proposerId, recipientId, now);
  const items = [
    ...input.givenItems.map((item) => ({ ...item, userId: proposerId })),
    ...input.requestedItems.map((item) => ({ ...item, userId: recipientId })),
  ];
  await requireTradableUnits(transaction, items);
  await declineCounteredOffer(transaction, proposerId, input, now);

  const trade = getOnlyRow(
    await insertTrade(transaction, {
      clientId,
      proposerId,
      recipientId,
      conversationId,
      method,
      status: 'offered',
      createdAt: now,
      updatedAt: now,
    }),
  );
  const tradeId = trade.id;
  await insertSides(transaction, trade);
  await transaction.insert(tradeItems).values(items.map((item) => ({ ...item, tradeId })));

  const summary = input.counteredTradeId ? 'sent you a counter-offer' : 'sent you a trade offer';
  await notifySides(transaction, trade, { actorId: proposerId, summary }, now);
  await postMessage(
    transaction,
    { conversationId, senderId: proposerId, body: '', card: { type: 'trade', tradeId } },
    now,
  );
  return tradeId;
}

export function createOffer(
  { database, clock }: Dependencies,
  proposerId: string,
  input: OfferInput,
): Promise<Trade> {
  return database.transaction(async (transaction) =>
    loadTrade(transaction, proposerId, await storeOffer(transaction, proposerId, input, clock.now())),
  );
}
