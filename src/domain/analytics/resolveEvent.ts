import {groupBy} from '../groupBy';
import type {EventData} from '../scouting/eventData';
import type {Game} from '../scouting/scoutingEvent';
import type {FieldSide, MarkedPoint, Player} from '../scouting/scoutPoint';
import {type ItemResolver, type ResolvedItem, resolveLayout} from './resolveLayout';
import {compareText} from './statistic';

const OPEN_FIELD_KEY = 'open';

export interface ResolvedPlayer {
  slot: number;
  /** Null in open field. */
  bunker: ResolvedItem | null;
  zone: ResolvedItem | null;
  secondaryBunker: ResolvedItem | null;
  isRunAndGun: boolean;
  isOutOnBreak: boolean;
  eliminationGap: ResolvedItem | null;
}

/** A point whose marks refer to resolved items, so that it reads the same from either end. */
export interface ResolvedPoint extends Pick<MarkedPoint, 'number' | 'side' | 'result'> {
  source: MarkedPoint;
  game: Game;
  players: ResolvedPlayer[];
  lanes: {slot: number; target: ResolvedItem | null; isKill: boolean}[];
  /** Equal for points with the same first bunkers in any slot order. Empty without players. */
  breakoutKey: string;
  /** The game's point whose number is one lower, if it exists. */
  previous: ResolvedPoint | null;
}

export interface ResolvedEvent {
  /** In the order of the games, then by number. */
  points: ResolvedPoint[];
  /** The zones that are not wholly in the opposing half. */
  nearZones: ResolvedItem[];
}

function resolvePlayer({findItem, resolvePosition}: ItemResolver, player: Player): ResolvedPlayer {
  const {slot, secondaryBunkerId, elimGapId} = player;
  const {bunker, zone} = resolvePosition(player);
  return {
    slot,
    bunker,
    zone,
    secondaryBunker: secondaryBunkerId === null ? null : findItem(secondaryBunkerId),
    isRunAndGun: player.runAndGun,
    isOutOnBreak: player.eliminated && player.elimPhase === 'break',
    eliminationGap: elimGapId === null ? null : findItem(elimGapId),
  };
}

function resolvePoint(
  resolvers: Record<FieldSide, ItemResolver>,
  game: Game,
  source: MarkedPoint,
  lastPoint: ResolvedPoint | null,
): ResolvedPoint {
  const {number, side, result} = source;
  const resolver = resolvers[side];
  const players = source.players.map(player => resolvePlayer(resolver, player));
  const bunkerKeys = players.map(player => player.bunker?.key ?? OPEN_FIELD_KEY);
  return {
    source,
    number,
    side,
    result,
    game,
    players,
    lanes: source.lanes.map(({slot, targetId, outcome}) => ({
      slot,
      target: resolver.findItem(targetId),
      isKill: outcome === 'kill',
    })),
    breakoutKey: bunkerKeys.sort().join(),
    previous: lastPoint?.number === number - 1 ? lastPoint : null,
  };
}

/** Does the work that is the same under every filter. */
export function resolveEvent({event: {layout}, games, points}: EventData): ResolvedEvent {
  const resolvers = resolveLayout(layout);
  const pointsByGameId = groupBy(points, point => point.gameId);
  const resolvedPoints: ResolvedPoint[] = [];

  for (const game of games) {
    const gamePoints = pointsByGameId.get(game.id) ?? [];
    gamePoints.sort((first, second) => first.number - second.number || compareText(first.id, second.id));
    let lastPoint: ResolvedPoint | null = null;
    for (const point of gamePoints) {
      lastPoint = resolvePoint(resolvers, game, point, lastPoint);
      resolvedPoints.push(lastPoint);
    }
  }

  const zones = layout.zones.flatMap(zone => resolvers.left.findItem(zone.id) ?? []);
  return {points: resolvedPoints, nearZones: zones.filter(zone => !zone.isFarZone)};
}
