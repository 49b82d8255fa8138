import type {ResolvedPoint} from './resolveEvent';
import type {ResolvedItem} from './resolveLayout';
import {type Subject, SubjectCounter, type SubjectStatistic} from './statistic';

const MAX_SECONDARY_PATH_COUNT = 10;

/** The subject of marks that refer to no item of the layout. */
interface MissingItem extends Subject {
  item: null;
}

const NO_GAP: MissingItem = {key: 'none', label: 'No gap recorded', item: null};
const NO_ZONE: MissingItem = {key: 'none', label: 'Outside the zones', item: null};

interface SecondaryPath extends Subject {
  from: ResolvedItem;
  to: ResolvedItem;
}

export type ItemStatistic = SubjectStatistic<ResolvedItem>;
export type OptionalItemStatistic = SubjectStatistic<ResolvedItem | MissingItem>;
export type PathStatistic = SubjectStatistic<SecondaryPath>;

export interface BunkerStatistics {
  /** Per bunker: points in which a player broke to it ÷ points. */
  occupancy: ItemStatistic[];
  /** Per bunker: players who were not eliminated on the break ÷ players who broke to it, lowest first. */
  breakSurvival: ItemStatistic[];
}

export function computeBunkerStatistics(points: readonly ResolvedPoint[]): BunkerStatistics {
  const counter = new SubjectCounter<ResolvedItem>();
  for (const point of points) {
    for (const {bunker, isOutOnBreak} of point.players) {
      if (bunker) counter.addObservation(bunker, point, !isOutOnBreak);
    }
  }
  return {occupancy: counter.listFrequencies(points.length), breakSurvival: counter.listRates('ascending')};
}

/** Per bunker: points in which a player was eliminated on the way to it ÷ points. */
export function computeBreakLosses(points: readonly ResolvedPoint[]): ItemStatistic[] {
  const counter = new SubjectCounter<ResolvedItem>();
  for (const point of points) {
    for (const {bunker, isOutOnBreak} of point.players) {
      if (bunker && isOutOnBreak) counter.addObservation(bunker, point);
    }
  }
  return counter.listFrequencies(points.length);
}

/** Per target: kills ÷ lanes shot. */
export function computeLaneEffectiveness(points: readonly ResolvedPoint[]): ItemStatistic[] {
  const counter = new SubjectCounter<ResolvedItem>();
  for (const point of points) {
    for (const {target, isKill} of point.lanes) {
      if (target) counter.addObservation(target, point, isKill);
    }
  }
  return counter.listRates('descending');
}

/** Returns the bunker that shoots at the target of `statistic` most often, or null if no bunker does. */
export function findCommonLaneOrigin({subject, points}: ItemStatistic): ResolvedItem | null {
  const counter = new SubjectCounter<ResolvedItem>();
  for (const point of points) {
    for (const {slot, target} of point.lanes) {
      const origin = target === subject && point.players.find(player => player.slot === slot)?.bunker;
      if (origin) counter.addObservation(origin, point);
    }
  }
  return counter.listShares()[0]?.subject ?? null;
}

/** Per gap: the scouted team's players eliminated on the break, of all such players. */
export function computeBreakKills(points: readonly ResolvedPoint[]): OptionalItemStatistic[] {
  const counter = new SubjectCounter<ResolvedItem | MissingItem>();
  for (const point of points) {
    for (const {isOutOnBreak, eliminationGap} of point.players) {
      if (isOutOnBreak) counter.addObservation(eliminationGap ?? NO_GAP, point);
    }
  }
  return counter.listShares();
}

/** The ten most frequent moves from a first bunker to a second, of all such moves. */
export function computeSecondaryPaths(points: readonly ResolvedPoint[]): PathStatistic[] {
  const counter = new SubjectCounter<SecondaryPath>();
  for (const point of points) {
    for (const {bunker: from, secondaryBunker: to} of point.players) {
      if (!from || !to) continue;
      const path = {key: `${from.key}>${to.key}`, label: `${from.label} to ${to.label}`, from, to};
      counter.addObservation(path, point);
    }
  }
  return counter.listShares().slice(0, MAX_SECONDARY_PATH_COUNT);
}

/** Per zone: players who broke to it ÷ points. */
export function computeZonePlayers(
  points: readonly ResolvedPoint[],
  listedZones: readonly ResolvedItem[],
): OptionalItemStatistic[] {
  const counter = new SubjectCounter<ResolvedItem | MissingItem>(listedZones);
  for (const point of points) {
    for (const {zone} of point.players) counter.addObservation(zone ?? NO_ZONE, point);
  }
  return counter.listShares().map(statistic => ({...statistic, total: points.length}));
}

/** Per zone: points with at least one run-and-gun into it ÷ points. */
export function computeRunAndGunByZone(
  points: readonly ResolvedPoint[],
  listedZones: readonly ResolvedItem[],
): OptionalItemStatistic[] {
  const counter = new SubjectCounter(listedZones);
  for (const point of points) {
    for (const {zone, isRunAndGun} of point.players) {
      if (isRunAndGun && zone) counter.addObservation(zone, point);
    }
  }
  return counter.listFrequencies(points.length);
}
