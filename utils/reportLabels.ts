// The collector's words for reporting each kind of thing.
import type { ReportTargetType } from '../api/generated';

const CONDUCT_REASONS = ['Harassment or hate', 'Scam or spam', 'Inappropriate content'];

export const REPORT_TARGETS: Record<ReportTargetType, { name: string; title: string; reasons: string[] }> = {
  listing: {
    name: 'Listing',
    title: 'Report this listing',
    reasons: ['Counterfeit or scrapper', 'Not as described', 'Scam or spam', 'Inappropriate content'],
  },
  comment: { name: 'Comment', title: 'Report this comment', reasons: CONDUCT_REASONS },
  message: { name: 'Message', title: 'Report this message', reasons: CONDUCT_REASONS },
  profile: {
    name: 'Profile',
    title: 'Report this collector',
    reasons: [...CONDUCT_REASONS, 'Pretending to be someone else'],
  },
  location: {
    name: 'Trading spot',
    title: 'Report this spot',
    reasons: ['No trading here', 'Wrong position', 'Closed', 'Unsafe'],
  },
  trade: {
    name: 'Trade',
    title: 'Report a problem',
    reasons: ['Their pins haven’t arrived', 'Arrived damaged', 'Not as described', 'Counterfeit or scrapper'],
  },
  order: {
    name: 'Order',
    title: 'Report a problem',
    reasons: ['It hasn’t arrived', 'Arrived damaged', 'Not as described', 'Counterfeit or scrapper'],
  },
};
