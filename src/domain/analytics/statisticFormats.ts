import {formatCount, formatPercent, formatQuotient} from '../text/numbers';
import type {Ratio} from './statistic';

export interface FormattedRatio {
  value: string;
  /** The counts behind `value`. */
  counts: string;
}

export type RatioFormatter = (ratio: Ratio) => FormattedRatio;

/** Returns "58%" and "14/24". */
export function formatAsPercent({count, total}: Ratio): FormattedRatio {
  return {value: formatPercent(count, total), counts: `${count}/${total}`};
}

/** Returns "1.8" and "43/24". */
export function formatAsAverage({count, total}: Ratio): FormattedRatio {
  return {value: formatQuotient(count, total), counts: `${count}/${total}`};
}

/** Returns "5" and "of 17". */
export function formatAsCount({count, total}: Ratio): FormattedRatio {
  return {value: String(count), counts: `of ${total}`};
}

/** Returns "10 of 24 points". */
export function formatPointShare({count, total}: Ratio): string {
  return `${count} of ${formatCount(total, 'point')}`;
}

/** Returns "Won 75% (3/4)". */
export function formatWinRate(winRate: Ratio): string {
  const {value, counts} = formatAsPercent(winRate);
  return `Won ${value} (${counts})`;
}
