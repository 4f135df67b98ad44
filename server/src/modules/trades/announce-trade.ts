// Tells a trade's sides about a step: a notification for whoever did not take it, and the updated card.
import type { Executor } from '../../db/database.ts';
import { attachPins } from '../catalog/load-pins.ts';
import { announceMessages } from '../messages/post-message.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import type { TradeRow } from './tables.ts';
import { listTradeItems } from './trade-rows.ts';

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
  await announceMessages(transaction, { card: { type: 'trade', tradeId: trade.id } });
  if (notice) await notifySides(transaction, trade, notice, now);
}

export async function notifySides(
  transaction: Executor,
  trade: TradeRow,
  notice: TradeNotice,
  now: Date,
): Promise<void> {
  const items = await attachPins(transaction, await listTradeItems(transaction, { tradeIds: [trade.id] }));
  for (const userId of [trade.proposerId, trade.recipientId].filter((sideId) => sideId !== notice.actorId)) {
    const incomingPin = items.find((item) => item.userId !== userId)?.pin;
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
