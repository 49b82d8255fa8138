import {formatCount} from '../text/numbers';
import type {Analytics} from './computeAnalytics';
import {findCommonLaneOrigin} from './itemStatistics';
import {getRate} from './statistic';
import {formatPointShare} from './statisticFormats';

const MAX_FINDING_COUNT = 5;
/** A bunker or a run-and-gun is a habit from this share of points. */
const MIN_HABIT_RATE = 1 / 4;
const MIN_OCCURRENCE_COUNT = 2;
const MIN_REPEAT_SAMPLE_SIZE = 3;
const MIN_REPEAT_TENDENCY_RATE = 2 / 3;

export type FindingKind = 'bunker' | 'lane' | 'gap' | 'repeat' | 'secondary' | 'runAndGun';

/** A sentence in three parts, so that a view can emphasize `subject`. */
export interface Finding {
  kind: FindingKind;
  prefix: string;
  subject: string;
  suffix: string;
}

/** Of the habitual bunkers, the one that costs the most players, and then the one furthest upfield. */
function findBunkerHabit({occupancy, breakLosses}: Analytics): Finding | null {
  const shotCounts = new Map(breakLosses.map(({subject, count}) => [subject, count]));
  const [bunker] = occupancy
    .filter(statistic => getRate(statistic) >= MIN_HABIT_RATE)
    .map(statistic => ({...statistic, shotCount: shotCounts.get(statistic.subject) ?? 0}))
    .sort(
      (first, second) => second.shotCount - first.shotCount || second.subject.depth - first.subject.depth,
    );
  if (!bunker) return null;
  const outcome =
    bunker.shotCount === 0
      ? 'always gets there'
      : `is shot on the way ${formatCount(bunker.shotCount, 'time')}`;
  const suffix = ` off the break in ${formatPointShare(bunker)}, and ${outcome}`;
  return {kind: 'bunker', prefix: 'Takes ', subject: bunker.label, suffix};
}

/** The target with the most kills, and then the higher kill rate. */
function findLaneHabit({laneEffectiveness}: Analytics): Finding | null {
  const [lane] = [...laneEffectiveness].sort((first, second) => second.count - first.count);
  if (!lane || lane.count === 0) return null;
  const origin = findCommonLaneOrigin(lane);
  const source = origin ? `, mostly from ${origin.label}` : '';
  const suffix = `${source}: ${formatCount(lane.count, 'kill')} in ${formatCount(lane.total, 'lane')}`;
  return {kind: 'lane', prefix: 'Shoots ', subject: lane.label, suffix};
}

function findGapWeakness({breakKills}: Analytics): Finding | null {
  const gap = breakKills.find(({subject}) => subject.item !== null);
  if (!gap || gap.count < MIN_OCCURRENCE_COUNT) return null;
  const suffix = `: ${gap.count} of the ${gap.total} shot on the break`;
  return {kind: 'gap', prefix: 'Loses players in ', subject: gap.label, suffix};
}

/** The strongest of four tendencies: repeating or changing the breakout, after a win or after a loss. */
function findRepeatHabit({repeatAfterWin, repeatAfterLoss}: Analytics): Finding | null {
  const [tendency] = [repeatAfterWin, repeatAfterLoss]
    .filter(({total}) => total >= MIN_REPEAT_SAMPLE_SIZE)
    .flatMap(({label, count, total}) => [
      {verb: 'Repeats', label, count, total},
      {verb: 'Changes', label, count: total - count, total},
    ])
    .sort((first, second) => getRate(second) - getRate(first));
  if (!tendency || getRate(tendency) < MIN_REPEAT_TENDENCY_RATE) return null;
  const suffix = ` ${tendency.label.toLowerCase()}, ${tendency.count} of ${tendency.total} times`;
  return {kind: 'repeat', prefix: '', subject: `${tendency.verb} the breakout`, suffix};
}

function findSecondaryHabit({secondaryPaths: [path], points}: Analytics): Finding | null {
  if (!path || path.points.length < MIN_OCCURRENCE_COUNT) return null;
  const suffix = ` in ${formatPointShare({count: path.points.length, total: points.length})}`;
  return {kind: 'secondary', prefix: 'Moves from ', subject: path.label, suffix};
}

function findRunAndGunHabit({runAndGunRate, runAndGunByZone: [zone]}: Analytics): Finding | null {
  if (getRate(runAndGunRate) < MIN_HABIT_RATE) return null;
  const direction = zone && zone.count > 0 ? `, ${zone.count} of them into ${zone.label}` : '';
  const suffix = ` in ${formatPointShare(runAndGunRate)}${direction}`;
  return {kind: 'runAndGun', prefix: '', subject: 'Runs and guns', suffix};
}

/** In order of priority. */
const FINDING_RULES = [
  findBunkerHabit,
  findLaneHabit,
  findGapWeakness,
  findRepeatHabit,
  findSecondaryHabit,
  findRunAndGunHabit,
];

export function listFindings(analytics: Analytics): Finding[] {
  return FINDING_RULES.flatMap(applyRule => applyRule(analytics) ?? []).slice(0, MAX_FINDING_COUNT);
}
