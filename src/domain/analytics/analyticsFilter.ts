import type {EventOverview} from '../scouting/eventData';
import type {Game} from '../scouting/scoutingEvent';
import type {FieldSide} from '../scouting/scoutPoint';
import type {ResolvedPoint} from './resolveEvent';

/** An absent property matches every point of the event. */
export interface AnalyticsFilter {
  teamId?: string;
  gameId?: string;
  side?: FieldSide;
}

export function matchesGame({teamId, gameId}: AnalyticsFilter, game: Game): boolean {
  return (teamId === undefined || game.teamId === teamId) && (gameId === undefined || game.id === gameId);
}

export function filterPoints(points: readonly ResolvedPoint[], filter: AnalyticsFilter): ResolvedPoint[] {
  return points.filter(
    ({game, side}) => matchesGame(filter, game) && (filter.side === undefined || side === filter.side),
  );
}

/** Drops a team or game that is not in `overview`, and selects the team of a selected game. */
export function normalizeFilter({teams, games}: EventOverview, filter: AnalyticsFilter): AnalyticsFilter {
  const game = games.find(({id}) => id === filter.gameId);
  const team = teams.find(({id}) => id === (game?.teamId ?? filter.teamId));
  return {teamId: team?.id, gameId: game?.id, side: filter.side};
}
