// Applies an event to a status, by a table of allowed transitions.
import { ApiError } from './http/errors.ts';

export type TransitionTable<Status extends string, Event extends string> = Record<
  Event,
  { from: Status[]; to: Status }
>;

export function getNextStatus<Status extends string, Event extends string>(
  transitions: TransitionTable<Status, Event>,
  status: Status,
  event: Event,
): Status {
  const { from, to } = transitions[event];
  if (!from.includes(status)) {
    throw new ApiError(
      'invalid_transition',
      `${event} requires status ${from.join(' or ')}, but the status is ${status}`,
    );
  }
  return to;
}
