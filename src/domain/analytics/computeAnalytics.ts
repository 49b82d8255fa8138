import {SIDE_LABELS} from '../scouting/pointResults';
import {type AnalyticsFilter, filterPoints} from './analyticsFilter';
import {computeItemStatistics, type ItemStatistics} from './itemStatistics';
import {
  type BreakoutStatistic,
  computeBreakouts,
  computeRepeatRate,
  computeRunAndGunRate,
  computeWinRate,
} from './pointStatistics';
import type {ResolvedEvent, ResolvedPoint} from './resolveEvent';
import type {Ratio, Statistic} from './statistic';

export interface Analytics extends ItemStatistics {
  /** The points that match the filter. */
  points: ResolvedPoint[];
  winRate: Statistic;
  winRateBySide: Statistic[];
  /** Players eliminated on the break ÷ points. */
  breakEliminations: Ratio;
  runAndGunRate: Statistic;
  runAndGunBySide: Statistic[];
  breakouts: BreakoutStatistic[];
  repeatAfterWin: Statistic;
  repeatAfterLoss: Statistic;
}

export function computeAnalytics(event: ResolvedEvent, filter: AnalyticsFilter): Analytics {
  const points = filterPoints(event.points, filter);
  const sides = (['left', 'right'] as const).map(side => ({
    label: SIDE_LABELS[side],
    points: points.filter(point => point.side === side),
  }));
  const itemStatistics = computeItemStatistics(points, event.nearZones);

  return {
    points,
    winRate: computeWinRate('All points', points),
    winRateBySide: sides.map(side => computeWinRate(side.label, side.points)),
    breakEliminations: {count: itemStatistics.breakKills[0]?.total ?? 0, total: points.length},
    ...itemStatistics,
    runAndGunRate: computeRunAndGunRate('All points', points),
    runAndGunBySide: sides.map(side => computeRunAndGunRate(side.label, side.points)),
    breakouts: computeBreakouts(points),
    repeatAfterWin: computeRepeatRate('won', points),
    repeatAfterLoss: computeRepeatRate('lost', points),
  };
}
