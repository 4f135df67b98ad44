// Tells a trade's sides about a step: a notification for whoever did not take it, and the updated card.
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { announceMessages } from '../messages/send-message.ts';
import { messages } from '../messages/tables.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { loadTradeOffers } from './load-trades.ts';
import type { TradeRow } from './tables.ts';

export interface TradeNotice {
  /** Without one, both sides are notified. */
  actorId?: string;
  /** Follows the actor's name, or is a whole sentence without an actor. */
  summary: string;
}

export async function announceTrade(
  transaction: Executor,
  trade: TradeRow,
  notice: TradeNotice | undefined,
  now: Date,
): Promise<void> {
  await announceMessages(transaction, eq(messages.card, { type: 'trade', tradeId: trade.id }));
  if (!notice) return;
  const [offer] = await loadTradeOffers(transaction, [trade.id]);
  for (const userId of [trade.proposerId, trade.recipientId]) {
    const incomingPin = offer?.items.find((item) => item.giverId !== userId)?.pin;
    await sendNotification(
      transaction,
      {
        ...notice,
        recipientIds: [userId],
        category: 'trade',
        path: `/trades/${trade.id}`,
        imageUrl: incomingPin?.thumbnailUrl,
      },
      now,
    );
  }
}
