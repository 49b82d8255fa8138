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

export interface ItemStatistics {
  /** Per bunker: points in which a player broke to it ÷ points. */
  occupancy: ItemStatistic[];
  /** Per bunker: players who were not eliminated on the break ÷ players who broke to it, lowest first. */
  breakSurvival: ItemStatistic[];
  /** Per bunker: points in which a player was eliminated on the way to it ÷ points. */
  breakLosses: ItemStatistic[];
  /** Per gap: the scouted team's players eliminated on the break, of all such players. */
  breakKills: OptionalItemStatistic[];
  /** Per target: kills ÷ lanes shot. */
  laneEffectiveness: ItemStatistic[];
  /** The ten most frequent moves from a first bunker to a second, of all such moves. */
  secondaryPaths: PathStatistic[];
  /** Per zone: players who broke to it ÷ points. */
  zonePlayers: OptionalItemStatistic[];
  /** Per zone: points with at least one run-and-gun into it ÷ points. */
  runAndGunByZone: OptionalItemStatistic[];
}

function createSecondaryPath(from: ResolvedItem, to: ResolvedItem): SecondaryPath {
  return {key: `${from.key}>${to.key}`, label: `${from.label} to ${to.label}`, from, to};
}

/** Counts every mark in one pass. `listedZones` get a row even without a player. */
export function computeItemStatistics(
  points: readonly ResolvedPoint[],
  listedZones: readonly ResolvedItem[],
): ItemStatistics {
  const bunkers = new SubjectCounter<ResolvedItem>();
  const lossBunkers = new SubjectCounter<ResolvedItem>();
  const killGaps = new SubjectCounter<ResolvedItem | MissingItem>();
  const laneTargets = new SubjectCounter<ResolvedItem>();
  const paths = new SubjectCounter<SecondaryPath>();
  const zones = new SubjectCounter<ResolvedItem | MissingItem>(listedZones);
  const runAndGunZones = new SubjectCounter(listedZones);

  for (const point of points) {
    for (const player of point.players) {
      const {bunker, zone, isOutOnBreak} = player;
      zones.addObservation(zone ?? NO_ZONE, point);
      if (zone && player.isRunAndGun) runAndGunZones.addObservation(zone, point);
      if (isOutOnBreak) killGaps.addObservation(player.eliminationGap ?? NO_GAP, point);
      if (!bunker) continue;
      bunkers.addObservation(bunker, point, !isOutOnBreak);
      if (isOutOnBreak) lossBunkers.addObservation(bunker, point);
      if (player.secondaryBunker)
        paths.addObservation(createSecondaryPath(bunker, player.secondaryBunker), point);
    }
    for (const {target, isKill} of point.lanes) {
      if (target) laneTargets.addObservation(target, point, isKill);
    }
  }

  return {
    occupancy: bunkers.listFrequencies(points.length),
    breakSurvival: bunkers.listRates('ascending'),
    breakLosses: lossBunkers.listFrequencies(points.length),
    breakKills: killGaps.listShares(),
    laneEffectiveness: laneTargets.listRates('descending'),
    secondaryPaths: paths.listShares().slice(0, MAX_SECONDARY_PATH_COUNT),
    zonePlayers: zones.listShares().map(statistic => ({...statistic, total: points.length})),
    runAndGunByZone: runAndGunZones.listFrequencies(points.length),
  };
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
