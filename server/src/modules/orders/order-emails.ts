// Receipts and order updates by email.
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatMoney } from '../../format-money.ts';
import { renderEmail } from '../../html/render-email.ts';
import { defineQueuedJob } from '../../jobs/define-job.ts';
import { users } from '../users/tables.ts';
import { getOrderRow, listOrderItems } from './order-rows.ts';
import type { OrderEvent } from './order-transitions.ts';

const ORDER_EMAILS = [
  {
    event: 'pay',
    role: 'buyer',
    heading: 'Your receipt',
    text: 'If it isn’t shipped within 14 days, you’re refunded automatically.',
  },
  {
    event: 'pay',
    role: 'seller',
    heading: 'You made a sale',
    text: 'Open Lanyard for the address, and ship it within 14 days.',
  },
  {
    event: 'ship',
    role: 'buyer',
    heading: 'Your pins are on their way',
    text: 'Confirm in Lanyard when they arrive.',
  },
  {
    event: 'complete',
    role: 'seller',
    heading: 'Your sale is complete',
    text: 'Open Lanyard to follow your payout.',
  },
  {
    event: 'refund',
    role: 'buyer',
    heading: 'You’ve been refunded',
    text: 'The full amount goes back to your card, usually within 10 days.',
  },
  {
    event: 'refund',
    role: 'seller',
    heading: 'An order was refunded',
    text: 'Its pins are in your collection, ready to list again.',
  },
] as const;

const payloadSchema = z.object({ orderId: z.string(), event: z.string(), role: z.enum(['buyer', 'seller']) });

async function sendOrderEmail(
  { database, mailer }: Dependencies,
  { orderId, event, role }: z.infer<typeof payloadSchema>,
): Promise<void> {
  const content = ORDER_EMAILS.find((email) => email.event === event && email.role === role);
  const order = await getOrderRow(database, orderId);
  const [recipient] = await database
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, order[`${role}Id`]));
  // A seller never hears of an order that was cancelled before its payment arrived.
  if (!content || !recipient?.email || (role === 'seller' && !order.paidAt)) return;

  const createRow = (label: string, cents: number): [string, string] => [
    label,
    formatMoney(cents, order.currency),
  ];
  const items = await listOrderItems(database, { orderIds: [orderId] });
  const email = await renderEmail(recipient.email, {
    subject: `${content.heading} · Order ${order.number}`,
    heading: content.heading,
    rows: [
      ...items.map((item) => createRow(`${item.pinName} × ${item.quantity}`, item.unitCents * item.quantity)),
      createRow('Shipping', order.shippingCents),
      createRow('Total', order.totalCents),
    ],
    paragraphs:
      event === 'ship' && order.trackingNote
        ? [`Tracking: ${order.trackingNote}`, content.text]
        : [content.text],
  });
  await mailer.send(email);
}

export const sendOrderEmailJob = defineQueuedJob({
  name: 'send_order_email',
  payload: payloadSchema,
  run: sendOrderEmail,
});

export async function enqueueOrderEmails(
  executor: Executor,
  orderId: string,
  event: OrderEvent,
): Promise<void> {
  for (const { role } of ORDER_EMAILS.filter((email) => email.event === event)) {
    await sendOrderEmailJob.enqueue(executor, { orderId, event, role });
  }
}
