import {SIDE_LABELS} from '../scouting/pointResults';
import {type AnalyticsFilter, filterPoints} from './analyticsFilter';
import {
  type BunkerStatistics,
  computeBreakKills,
  computeBunkerStatistics,
  computeLaneEffectiveness,
  computeRunAndGunByZone,
  computeSecondaryPaths,
  computeZonePlayers,
  type ItemStatistic,
  type OptionalItemStatistic,
  type PathStatistic,
} from './itemStatistics';
import {
  type BreakoutStatistic,
  computeBreakouts,
  computeRepeatRate,
  computeRunAndGunRate,
  computeWinRate,
} from './pointStatistics';
import type {ResolvedEvent, ResolvedPoint} from './resolveEvent';
import type {Ratio, Statistic} from './statistic';

export interface Analytics extends BunkerStatistics {
  /** The points that match the filter. */
  points: ResolvedPoint[];
  winRate: Statistic;
  winRateBySide: Statistic[];
  /** Players eliminated on the break ÷ points. */
  breakEliminations: Ratio;
  laneEffectiveness: ItemStatistic[];
  breakKills: OptionalItemStatistic[];
  secondaryPaths: PathStatistic[];
  runAndGunRate: Statistic;
  runAndGunBySide: Statistic[];
  runAndGunByZone: OptionalItemStatistic[];
  zonePlayers: OptionalItemStatistic[];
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
  const breakKills = computeBreakKills(points);

  return {
    points,
    winRate: computeWinRate('All points', points),
    winRateBySide: sides.map(side => computeWinRate(side.label, side.points)),
    breakEliminations: {count: breakKills[0]?.total ?? 0, total: points.length},
    ...computeBunkerStatistics(points),
    laneEffectiveness: computeLaneEffectiveness(points),
    breakKills,
    secondaryPaths: computeSecondaryPaths(points),
    runAndGunRate: computeRunAndGunRate('All points', points),
    runAndGunBySide: sides.map(side => computeRunAndGunRate(side.label, side.points)),
    runAndGunByZone: computeRunAndGunByZone(points, event.nearZones),
    zonePlayers: computeZonePlayers(points, event.nearZones),
    breakouts: computeBreakouts(points),
    repeatAfterWin: computeRepeatRate('won', points),
    repeatAfterLoss: computeRepeatRate('lost', points),
  };
}
