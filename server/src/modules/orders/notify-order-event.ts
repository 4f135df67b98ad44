// Tells an order's buyer or seller that its status has changed.
import type { Executor } from '../../db/database.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import type { OrderEvent } from './order-transitions.ts';
import type { OrderRow } from './tables.ts';

interface OrderNotice {
  recipient: 'buyerId' | 'sellerId';
  actor?: 'buyerId' | 'sellerId';
  describe: (pins: string) => string;
}

const NOTICES: Record<OrderEvent, OrderNotice[]> = {
  pay: [{ recipient: 'sellerId', actor: 'buyerId', describe: (pins) => `bought ${pins}` }],
  cancel: [{ recipient: 'buyerId', describe: (pins) => `Your unpaid order for ${pins} was cancelled` }],
  ship: [{ recipient: 'buyerId', actor: 'sellerId', describe: (pins) => `shipped ${pins}` }],
  complete: [{ recipient: 'sellerId', describe: (pins) => `Your sale of ${pins} is complete` }],
  refund: [
    { recipient: 'buyerId', describe: (pins) => `Your order for ${pins} was refunded` },
    { recipient: 'sellerId', describe: (pins) => `Your sale of ${pins} was refunded` },
  ],
};

export async function notifyOrderEvent(
  transaction: Executor,
  order: OrderRow & { items: { pinName: string; photoUrl: string }[] },
  event: OrderEvent,
  now: Date,
): Promise<void> {
  const [firstItem, ...otherItems] = order.items;
  const pins = `${firstItem?.pinName}${otherItems.length > 0 ? ` and ${otherItems.length} more` : ''}`;
  for (const { recipient, actor, describe } of NOTICES[event]) {
    await sendNotification(
      transaction,
      {
        recipientIds: [order[recipient]],
        category: 'order',
        actorId: actor && order[actor],
        summary: describe(pins),
        path: `/orders/${order.id}`,
        imageUrl: firstItem?.photoUrl,
      },
      now,
    );
  }
}
