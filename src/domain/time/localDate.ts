import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';

/** A calendar date as yyyy-MM-dd. It has no time zone, so it does not change when the phone travels. */
export type LocalDate = string;

export function toLocalDate(time: number | Date): LocalDate {
  return format(time, 'yyyy-MM-dd');
}

/** Returns a date such as "Mar 13, 2027". */
export function formatLocalDate(date: LocalDate): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** Returns "Today", "Yesterday" or the formatted date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === toLocalDate(subDays(parseISO(today), 1))) return 'Yesterday';
  return formatLocalDate(date);
}

/** Returns a local time such as "2:05 PM". */
export function formatTimeOfDay(wallTimeMs: number): string {
  return format(wallTimeMs, 'h:mm a');
}
