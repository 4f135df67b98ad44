// The handler of each kind of reportable thing.
import { commentTarget, listingTarget, locationTarget, profileTarget } from './content-targets.ts';
import { messageTarget } from './message-target.ts';
import { orderTarget } from './order-target.ts';
import type { ReportTargetType } from './tables.ts';
import type { TargetHandler } from './target-handler.ts';
import { tradeTarget } from './trade-target.ts';

export const TARGET_HANDLERS: Record<ReportTargetType, TargetHandler> = {
  listing: listingTarget,
  comment: commentTarget,
  profile: profileTarget,
  location: locationTarget,
  message: messageTarget,
  order: orderTarget,
  trade: tradeTarget,
};
