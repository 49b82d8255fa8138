import type {Game, Team} from './scoutingEvent';
import type {FieldSide, MarkedPoint, PointMarks, PointResult} from './scoutPoint';

/** Everything that a scout enters for one point. */
export interface PointEntry extends PointMarks {
  /** Null until it is chosen. */
  result: PointResult | null;
}

export interface PointAddress {
  gameId: string;
  /** Null for the game's next point. */
  pointId: string | null;
}

/** An unsaved entry. Each address has at most one. */
export interface PointDraft extends PointAddress {
  entry: PointEntry;
}

export interface PointDraftSummary extends PointDraft {
  team: Team;
  game: Game;
}

export function createEmptyEntry(side: FieldSide): PointEntry {
  return {side, result: null, players: [], lanes: []};
}

export function isEntryEmpty({players, result}: PointEntry): boolean {
  return players.length === 0 && result === null;
}

export function toEntry({side, result, players, lanes}: MarkedPoint): PointEntry {
  return {side, result, players, lanes};
}
