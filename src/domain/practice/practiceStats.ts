import {groupBy} from '../groupBy';
import {joinLabels} from '../text/joinLabels';
import {formatCount, formatPercent} from '../text/numbers';
import {formatDuration} from '../time/duration';
import type {LocalDate} from '../time/localDate';
import type {PracticePoint} from './practicePoint';

export const TREND_DAY_COUNT = 10;

export interface OutcomeCounts {
  pointCount: number;
  wonCount: number;
  /** Points won or lost: the denominator of the win percentage. */
  decidedCount: number;
}

export interface PracticeStats extends OutcomeCounts {
  totalDurationMs: number;
}

export interface PracticeDay {
  date: LocalDate;
  points: PracticePoint[];
  stats: PracticeStats;
}

export function computePracticeStats(points: readonly PracticePoint[]): PracticeStats {
  const stats = {pointCount: points.length, wonCount: 0, decidedCount: 0, totalDurationMs: 0};
  for (const {outcome, durationMs} of points) {
    if (outcome === 'won') stats.wonCount++;
    if (outcome !== 'neutral') stats.decidedCount++;
    stats.totalDurationMs += durationMs;
  }
  return stats;
}

/** Returns the days newest first. The points of a day keep their order. */
export function groupPointsByDay(points: readonly PracticePoint[]): PracticeDay[] {
  return [...groupBy(points, point => point.sessionDate)]
    .map(([date, dayPoints]) => ({date, points: dayPoints, stats: computePracticeStats(dayPoints)}))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
}

/** Returns the last 10 days that have a win percentage, oldest first. `days` are newest first. */
export function listTrendDays(days: readonly PracticeDay[]): PracticeDay[] {
  return days
    .filter(day => day.stats.decidedCount > 0)
    .slice(0, TREND_DAY_COUNT)
    .reverse();
}

/** Returns 0-1, or 0 when `decidedCount` is 0. */
export function getWinShare({wonCount, decidedCount}: OutcomeCounts): number {
  return decidedCount === 0 ? 0 : wonCount / decidedCount;
}

export function formatWinPercent({wonCount, decidedCount}: OutcomeCounts): string {
  return formatPercent(wonCount, decidedCount);
}

export function formatAverageDuration({totalDurationMs, pointCount}: PracticeStats): string {
  return pointCount === 0 ? '—' : formatDuration(totalDurationMs / pointCount);
}

/** Returns a text such as "12 points · 75% won · 0:48 average". */
export function formatPracticeStats(stats: PracticeStats, pointNoun = 'point'): string {
  return joinLabels([
    formatCount(stats.pointCount, pointNoun),
    `${formatWinPercent(stats)} won`,
    `${formatAverageDuration(stats)} average`,
  ]);
}
