// The collector's words for where an order stands, and the steps of its timeline.
import dayjs from 'dayjs';
import type { Order, OrderStatus } from '../../api/generated';
import type { TimelineStep } from '../../components/Timeline';
import type { Tone } from '../../constants/theme';
import { shortenName } from '../../utils/collectorLabels';
import { formatDay } from '../../utils/dates';

const STATUS_BADGES: Record<OrderStatus, { label: string; tone: Tone }> = {
  pending_payment: { label: 'Unpaid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'info' },
  shipped: { label: 'Shipped', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
  refunded: { label: 'Refunded', tone: 'muted' },
};

export function getStatusBadge({ status, role }: Order): { label: string; tone: Tone } {
  return status === 'paid' && role === 'seller'
    ? { label: 'To ship', tone: 'warning' }
    : STATUS_BADGES[status];
}

const formatClockTime = (timestamp: string | null) => dayjs(timestamp).format('h:mm A');

export function describeOrder(order: Order, now: number): [title: string, message: string] {
  const isBuyer = order.role === 'buyer';
  const name = shortenName((isBuyer ? order.seller : order.buyer).displayName);
  switch (order.status) {
    case 'pending_payment':
      return [
        'Waiting for payment',
        `Your pins are held until ${formatClockTime(order.dueAt)}. This updates by itself once you’ve paid.`,
      ];
    case 'paid':
      return isBuyer
        ? ['Payment received', `${name} is getting your pins ready.`]
        : ['Ready to ship', `${name} has paid and is waiting for their pins.`];
    case 'shipped':
      return [
        'On its way',
        `${isBuyer ? `${name} shipped your pins` : 'You shipped this order'} on ${formatDay(order.shippedAt ?? '', now)}.`,
      ];
    case 'completed':
      if (isBuyer) return ['Order complete', 'Enjoy your new pins.'];
      return [
        'Sale complete',
        order.settledAt ? 'Your payout has been sent.' : 'Your payout is being prepared.',
      ];
    case 'cancelled':
      return [
        'Order cancelled',
        order.settlement
          ? 'Your payment arrived too late, so it’s refunded in full.'
          : 'You weren’t charged.',
      ];
    case 'refunded':
      return [
        'Refunded',
        isBuyer
          ? 'The full amount goes back to your card, usually within 10 days.'
          : 'The pins are back in your collection.',
      ];
  }
}

function listUpcomingSteps({ status, role, dueAt }: Order, now: number): [label: string, caption: string][] {
  const confirmation = role === 'buyer' ? 'When you confirm' : 'When the buyer confirms';
  const dueDay = dueAt && formatDay(dueAt, now);
  switch (status) {
    case 'pending_payment':
      return [
        ['Paid', `By ${formatClockTime(dueAt)}`],
        ['Shipped', 'Within 14 days of payment'],
        ['Completed', confirmation],
      ];
    case 'paid':
      return [
        ['Shipped', `By ${dueDay}, or it’s refunded`],
        ['Completed', confirmation],
      ];
    case 'shipped':
      return [['Completed', dueDay ? `${confirmation}, or on ${dueDay}` : 'After a moderator’s review']];
    default:
      return [];
  }
}

export function listOrderSteps(order: Order, now: number): TimelineStep[] {
  function describeEvent(
    label: string,
    time: string | null,
    state: TimelineStep['state'],
    note?: string | null,
  ): TimelineStep[] {
    return time
      ? [
          {
            label,
            state,
            caption: [`${formatDay(time, now)}, ${formatClockTime(time)}`, note].filter(Boolean).join('\n'),
          },
        ]
      : [];
  }
  return [
    ...describeEvent('Ordered', order.paidAt ? null : order.createdAt, 'done'),
    ...describeEvent('Paid', order.paidAt, 'done'),
    ...describeEvent('Shipped', order.shippedAt, 'done', order.trackingNote),
    ...describeEvent('Completed', order.completedAt, 'done'),
    ...describeEvent('Cancelled', order.cancelledAt, 'ended'),
    ...describeEvent('Refunded', order.refundedAt, 'ended'),
    ...listUpcomingSteps(order, now).map(([label, caption]): TimelineStep => ({
      label,
      caption,
      state: 'upcoming',
    })),
  ];
}
