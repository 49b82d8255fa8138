import {getItemCenter} from '../field/itemGeometry';
import {groupBy} from '../groupBy';
import {joinLabels} from '../text/joinLabels';
import type {ResolvedPlayer, ResolvedPoint} from './resolveEvent';
import {compareText, type Statistic} from './statistic';

const MAX_BREAKOUT_COUNT = 5;
/** Sorts after every `y` coordinate. */
const OPEN_FIELD_ORDER = 2;

export interface BreakoutStatistic extends Statistic {
  latestPoint: ResolvedPoint;
  winRate: Statistic;
}

/** Won ÷ (won + lost). */
export function computeWinRate(label: string, points: readonly ResolvedPoint[]): Statistic {
  const decidedPoints = points.filter(point => point.result !== 'noPoint');
  const wonCount = decidedPoints.filter(point => point.result === 'won').length;
  return {label, count: wonCount, total: decidedPoints.length, points: decidedPoints};
}

/** Points with at least one run-and-gun ÷ points. */
export function computeRunAndGunRate(label: string, points: readonly ResolvedPoint[]): Statistic {
  const matchingPoints = points.filter(point => point.players.some(player => player.isRunAndGun));
  return {label, count: matchingPoints.length, total: points.length, points: matchingPoints};
}

/** Names the bunkers from one sideline to the other: "Dorito 1 · Home ×2 · Snake 1 · Open field". */
function formatBreakout({players}: ResolvedPoint): string {
  const getOrder = ({bunker}: ResolvedPlayer): number =>
    bunker ? getItemCenter(bunker.item).y : OPEN_FIELD_ORDER;
  const getLabel = ({bunker}: ResolvedPlayer): string => bunker?.label ?? 'Open field';
  const sortedPlayers = [...players].sort(
    (first, second) => getOrder(first) - getOrder(second) || compareText(getLabel(first), getLabel(second)),
  );
  return joinLabels(
    [...groupBy(sortedPlayers, getLabel)].map(([label, {length}]) =>
      length > 1 ? `${label} ×${length}` : label,
    ),
  );
}

/** The five most frequent breakouts: points with that breakout ÷ points. More wins, then more players, break a tie. */
export function computeBreakouts(points: readonly ResolvedPoint[]): BreakoutStatistic[] {
  const breakouts = [];
  for (const [key, breakoutPoints] of groupBy(points, point => point.breakoutKey)) {
    const latestPoint = breakoutPoints.at(-1);
    if (key === '' || !latestPoint) continue;
    breakouts.push({
      key,
      latestPoint,
      points: breakoutPoints,
      winRate: computeWinRate('Won', breakoutPoints),
    });
  }
  return breakouts
    .sort(
      (first, second) =>
        second.points.length - first.points.length ||
        second.winRate.count - first.winRate.count ||
        second.latestPoint.players.length - first.latestPoint.players.length ||
        compareText(first.key, second.key),
    )
    .slice(0, MAX_BREAKOUT_COUNT)
    .map(breakout => ({
      ...breakout,
      label: formatBreakout(breakout.latestPoint),
      count: breakout.points.length,
      total: points.length,
    }));
}

/** Points that repeat the previous point's breakout ÷ points whose previous point had `previousResult`. */
export function computeRepeatRate(
  previousResult: 'won' | 'lost',
  points: readonly ResolvedPoint[],
): Statistic {
  const followingPoints = points.filter(
    ({breakoutKey, previous}) => breakoutKey && previous?.breakoutKey && previous.result === previousResult,
  );
  return {
    label: previousResult === 'won' ? 'After a win' : 'After a loss',
    count: followingPoints.filter(({breakoutKey, previous}) => breakoutKey === previous?.breakoutKey).length,
    total: followingPoints.length,
    points: followingPoints,
  };
}
