import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import type {LocalDate} from './localDate';

/** Returns a date such as "Mar 13", for the axis of a chart. */
export function formatShortDate(date: LocalDate): string {
  return format(parseISO(date), 'MMM d');
}
