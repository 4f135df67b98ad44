// Where a trade stands for its viewer: what they can do next, a headline, and the steps of its timeline.
import type { Trade } from '../../api/generated';
import type { TimelineStep } from '../../components/Timeline';
import { shortenName } from '../../utils/collectorLabels';
import { formatClockTime, formatDay } from '../../utils/dates';
import { preventWrapping } from '../../utils/format';
import { getTradeBadge, isTradeAgreed } from '../../utils/tradeLabels';

export type TradeTask = 'addAddress' | 'markSent' | 'confirmReceipt';

/** The most urgent comes first. */
export function listTradeTasks(trade: Trade): TradeTask[] {
  const { method, status, ownSide, partnerSide } = trade;
  if (!isTradeAgreed(trade)) return [];
  const isPostal = method === 'postal';
  const isPartnerDeleted = partnerSide.collector.handle === '';
  const tasks: (TradeTask | false)[] = [
    isPostal && !isPartnerDeleted && !ownSide.address && !ownSide.receivedAt && 'addAddress',
    isPostal && partnerSide.address !== null && !ownSide.sentAt && !partnerSide.receivedAt && 'markSent',
    !ownSide.receivedAt && (!isPostal || status !== 'accepted') && 'confirmReceipt',
  ];
  return tasks.filter((task) => task !== false);
}

type Headline = [title: string, message: string];

function describeAgreedTrade(trade: Trade): Headline {
  const { method, ownSide, partnerSide } = trade;
  const name = shortenName(partnerSide.collector.displayName);
  const [task] = listTradeTasks(trade);
  if (task === 'addAddress') return ['It’s a deal', `Add your address, so that ${name} can mail the pins.`];
  if (task === 'markSent') return ['Ready to send', `Mail your pins to ${name}, then mark them sent.`];
  if (ownSide.receivedAt)
    return ['Almost there', `The pins move to your collection once ${name} confirms too.`];
  if (method === 'in_person') {
    return partnerSide.receivedAt
      ? ['Your turn', `${name} has confirmed the swap. Confirm it too, to finish the trade.`]
      : ['It’s a deal', `Agree with ${name} where to meet, and confirm once you’ve swapped.`];
  }
  if (partnerSide.sentAt) return ['On its way', `${name} has sent their pins. Confirm when they arrive.`];
  return partnerSide.address
    ? ['Your pins are sent', `Next, ${name} sends theirs.`]
    : ['It’s a deal', `You can send your pins once ${name} adds their address.`];
}

export function describeTrade(trade: Trade, now: number): Headline {
  const name = shortenName(trade.partnerSide.collector.displayName);
  const isProposer = trade.proposerId === trade.ownSide.collector.id;
  const [proposer, recipient] = isProposer ? ['You', name] : [name, 'You'];
  const dueDay = trade.dueAt && preventWrapping(formatDay(trade.dueAt, now));
  switch (trade.status) {
    case 'offered':
      return isProposer
        ? ['Offer sent', `${name} has until ${dueDay} to answer.`]
        : ['New offer', `${name} is waiting for your answer, until ${dueDay}.`];
    case 'accepted':
    case 'in_progress':
      return describeAgreedTrade(trade);
    case 'in_review':
      return [
        'With a moderator',
        'They’ll complete or cancel this trade. Until then, the pins stay on hold.',
      ];
    case 'completed':
      return ['Trade complete', 'Your new pins are in your collection.'];
    case 'declined':
      return ['Offer declined', `${recipient} passed on this one.`];
    case 'countered':
      return ['Offer countered', `${recipient} answered with a new offer. It’s in your conversation.`];
    case 'withdrawn':
      return ['Offer withdrawn', `${proposer} took this offer back.`];
    case 'expired':
      return ['Offer expired', 'It wasn’t answered within 7 days.'];
    case 'cancelled':
      return ['Trade cancelled', 'Your collection is unchanged, and your pins are free again.'];
  }
}

interface TradeEvent {
  label: string;
  time: string | null;
  note?: string | null;
  /** What it reads as until it has happened. Without this, it is left out. */
  upcoming?: [label: string, caption: string];
}

function listExchangeEvents({ method, ownSide, partnerSide }: Trade): TradeEvent[] {
  const name = shortenName(partnerSide.collector.displayName);
  const isPostal = method === 'postal';
  const caption = isPostal ? 'When the pins arrive' : 'After you swap';
  const receipts: TradeEvent[] = [
    { label: 'You confirmed receipt', time: ownSide.receivedAt, upcoming: ['You confirm receipt', caption] },
    {
      label: `${name} confirmed receipt`,
      time: partnerSide.receivedAt,
      upcoming: [`${name} confirms receipt`, caption],
    },
  ];
  if (!isPostal) return receipts;
  return [
    {
      label: 'You sent your pins',
      time: ownSide.sentAt,
      note: ownSide.trackingNote,
      upcoming: partnerSide.receivedAt
        ? undefined
        : ['You send your pins', partnerSide.address ? 'To their address' : 'Needs their address'],
    },
    {
      label: `${name} sent their pins`,
      time: partnerSide.sentAt,
      note: partnerSide.trackingNote,
      upcoming: ownSide.receivedAt
        ? undefined
        : [`${name} sends their pins`, ownSide.address ? 'To your address' : 'Needs your address'],
    },
    ...receipts,
  ];
}

export function listTradeSteps(trade: Trade, now: number): TimelineStep[] {
  const formatMoment = (time: string) => `${formatDay(time, now)}, ${formatClockTime(time)}`;
  const events: TradeEvent[] = [
    { label: 'Offered', time: trade.createdAt },
    { label: 'Accepted', time: trade.acceptedAt, upcoming: ['Accepted', 'Both sides’ pins are then held'] },
    ...(trade.acceptedAt ? listExchangeEvents(trade) : []),
  ];
  const doneSteps = events
    .flatMap(({ time, ...event }) => (time ? [{ ...event, time }] : []))
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time))
    .map(({ label, time, note }): TimelineStep => ({
      label,
      state: 'done',
      caption: [formatMoment(time), note].filter(Boolean).join('\n'),
    }));

  if (trade.status === 'offered' || isTradeAgreed(trade)) {
    const upcomingSteps = events.flatMap(({ time, upcoming }): TimelineStep[] =>
      !time && upcoming ? [{ label: upcoming[0], caption: upcoming[1], state: 'upcoming' }] : [],
    );
    return [...doneSteps, ...upcomingSteps];
  }
  const state = trade.status === 'completed' ? 'done' : 'ended';
  return [
    ...doneSteps,
    { label: getTradeBadge(trade, null).label, caption: formatMoment(trade.updatedAt), state },
  ];
}
