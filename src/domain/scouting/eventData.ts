import {joinLabels} from '../text/joinLabels';
import {formatCount} from '../text/numbers';
import type {Game, ScoutingEvent, Team} from './scoutingEvent';
import type {MarkedPoint, ScoutPoint} from './scoutPoint';

export interface EventSummary {
  event: ScoutingEvent;
  teamCount: number;
  pointCount: number;
}

export interface LatestEvent extends EventSummary {
  latestPoint: MarkedPoint | null;
}

/** An event without its marks. */
export interface EventOverview {
  event: ScoutingEvent;
  /** Sorted by name. */
  teams: Team[];
  /** Oldest first. */
  games: Game[];
  /** In the order of `games`, then by number. */
  points: ScoutPoint[];
}

/** A whole event. */
export interface EventData extends EventOverview {
  points: MarkedPoint[];
}

export interface GameData {
  event: ScoutingEvent;
  team: Team;
  game: Game;
  /** Sorted by number. */
  points: MarkedPoint[];
}

/** Returns the games by their latest point or their creation, newest first. */
export function sortGamesByActivity({games, points}: EventOverview): Game[] {
  // Of several entries for one game, the map keeps the last: that of its highest-numbered point.
  const lastPointTimes = new Map(points.map(point => [point.gameId, point.createdAt]));
  const getActivityTime = (game: Game): number => lastPointTimes.get(game.id) ?? game.createdAt;
  return [...games].sort((first, second) => getActivityTime(second) - getActivityTime(first));
}

/** Returns counts such as "6 teams · 83 points". */
export function formatEventCounts({teamCount, pointCount}: EventSummary): string {
  return joinLabels([formatCount(teamCount, 'team'), formatCount(pointCount, 'point')]);
}
