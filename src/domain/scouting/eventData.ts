import type {Game, ScoutingEvent, Team} from './scoutingEvent';
import type {MarkedPoint, ScoutPoint} from './scoutPoint';

export interface EventSummary {
  event: ScoutingEvent;
  teamCount: number;
  pointCount: number;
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
