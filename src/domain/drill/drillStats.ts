import {addDays} from 'date-fns/addDays';
import {parseISO} from 'date-fns/parseISO';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';

import {groupBy} from '../groupBy';
import {formatQuotient} from '../text/numbers';
import {formatDuration, MINUTE_MS} from '../time/duration';
import {type LocalDate, toLocalDate} from '../time/localDate';
import type {DrillSession} from './drillSession';

const HOUR_MS = 60 * MINUTE_MS;
const DAYS_PER_WEEK = 7;
const CHART_WEEK_COUNT = 8;

interface DrillTotals {
  sessionCount: number;
  roundCount: number;
  totalMs: number;
  ratingSum: number;
}

export interface PresetTotals extends DrillTotals {
  /** The id of the preset. */
  id: string;
  /** The name in the preset's latest session. */
  presetName: string;
}

export interface TrainingPeriod {
  startDate: LocalDate;
  totalMs: number;
}

export function computeDrillTotals(sessions: readonly DrillSession[]): DrillTotals {
  const totals = {sessionCount: sessions.length, roundCount: 0, totalMs: 0, ratingSum: 0};
  for (const session of sessions) {
    totals.roundCount += session.completedRounds;
    totals.totalMs += session.totalMs;
    totals.ratingSum += session.rating;
  }
  return totals;
}

/** Returns the totals of each preset, longest first. `sessions` are newest first. */
export function listPresetTotals(sessions: readonly DrillSession[]): PresetTotals[] {
  return [...groupBy(sessions, session => session.presetId)]
    .map(([id, presetSessions]) => ({
      ...computeDrillTotals(presetSessions),
      id,
      presetName: presetSessions[0]?.presetName ?? '',
    }))
    .sort((first, second) => second.totalMs - first.totalMs);
}

/** Groups `sessions`, which are newest first, by the time of their local midnight, which is computed once per day. */
export function groupSessionsByDay(sessions: readonly DrillSession[]): Map<number, DrillSession[]> {
  let dayStartMs = Infinity;
  return groupBy(sessions, ({createdAt}) => {
    if (createdAt < dayStartMs) dayStartMs = startOfDay(createdAt).getTime();
    return dayStartMs;
  });
}

/** Returns m:ss below one hour, and from then on hours such as "3.4 h". */
export function formatTrainingTime(totalMs: number): string {
  return totalMs < HOUR_MS ? formatDuration(totalMs) : `${formatQuotient(totalMs, HOUR_MS)} h`;
}

export function formatAverageRating({ratingSum, sessionCount}: DrillTotals): string {
  return formatQuotient(ratingSum, sessionCount);
}

/** Returns local midnight of the Monday on or before `date`, so that a weekend lies in one week. */
export function getWeekStart(date: LocalDate): Date {
  return startOfISOWeek(parseISO(date));
}

function computePeriod(sessions: readonly DrillSession[], start: Date, dayCount: number): TrainingPeriod {
  const startMs = start.getTime();
  const endMs = addDays(start, dayCount).getTime();
  const periodSessions = sessions.filter(({createdAt}) => createdAt >= startMs && createdAt < endMs);
  return {startDate: toLocalDate(start), totalMs: computeDrillTotals(periodSessions).totalMs};
}

/** Returns the 8 weeks that end with the week of `today`, oldest first. */
export function listTrainingWeeks(sessions: readonly DrillSession[], today: LocalDate): TrainingPeriod[] {
  const firstWeekStart = addDays(getWeekStart(today), (1 - CHART_WEEK_COUNT) * DAYS_PER_WEEK);
  return Array.from({length: CHART_WEEK_COUNT}, (_, weekIndex) =>
    computePeriod(sessions, addDays(firstWeekStart, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
}

/** Returns Monday to Sunday of the week of `today`. */
export function listTrainingDays(sessions: readonly DrillSession[], today: LocalDate): TrainingPeriod[] {
  const weekStart = getWeekStart(today);
  return Array.from({length: DAYS_PER_WEEK}, (_, dayIndex) =>
    computePeriod(sessions, addDays(weekStart, dayIndex), 1),
  );
}
