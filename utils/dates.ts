// Formats release dates and timestamps. A release date is a calendar date, which no time zone shifts.
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

const FORMAT_BY_PART_COUNT = ['YYYY', 'MMM YYYY', 'MMM D, YYYY'];

/** `releaseDate` is "2026", "2026-01" or "2026-01-08". dayjs reads each as local time. */
export function formatReleaseDate(releaseDate: string): string {
  return dayjs(releaseDate).format(FORMAT_BY_PART_COUNT[releaseDate.split('-').length - 1]);
}

export function isComingSoon(releaseDate: string | null, now: number): boolean {
  return releaseDate !== null && dayjs(releaseDate).isAfter(now, 'day');
}

/** "Jan 8", with the year where it is not the current one. */
export function formatDay(timestamp: string, now: number): string {
  const time = dayjs(timestamp);
  return time.format(time.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** "Just now", "12 minutes ago", "Yesterday", then the day. */
export function formatTimeAgo(timestamp: string, now: number): string {
  const time = dayjs(timestamp);
  const current = dayjs(now);
  if (current.diff(time, 'minute') < 1) return 'Just now';
  if (time.isSame(current, 'day')) return time.from(current);
  if (time.isSame(current.subtract(1, 'day'), 'day')) return 'Yesterday';
  return formatDay(timestamp, now);
}

/** "Today", "Yesterday", then the day. */
export function formatRelativeDay(timestamp: string, now: number): string {
  if (dayjs(timestamp).isSame(now, 'day')) return 'Today';
  return dayjs(timestamp).add(1, 'day').isSame(now, 'day') ? 'Yesterday' : formatDay(timestamp, now);
}

/** "4:12 PM". */
export function formatClockTime(timestamp: string): string {
  return dayjs(timestamp).format('h:mm A');
}
