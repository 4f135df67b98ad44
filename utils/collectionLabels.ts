// The collector's words for conditions, wish priorities and boards.
import type { Board, Condition, WishPriority } from '../api/generated';
import { formatCount, joinDetails } from './format';

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  like_new: 'Like new',
  used: 'Used',
  damaged: 'Damaged',
};

export const PRIORITY_LABELS: Record<WishPriority, string> = {
  grail: 'Grail',
  high: 'High',
  normal: 'Normal',
};

/** Lists the entries of a label table as choices for chips and option sheets. */
export function listChoices<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function formatBoardCaption({ isPublic }: Pick<Board, 'isPublic'>, pinCount: number): string {
  return joinDetails(isPublic ? 'Public' : 'Private', formatCount(pinCount, 'pin'));
}
