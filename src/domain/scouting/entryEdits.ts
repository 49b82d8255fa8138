import type {FieldLayout} from '../field/fieldLayout';
import {createPointMirror} from './mirrorPoint';
import type {PointEntry} from './pointDraft';
import {type Lane, MAX_PLAYER_COUNT, type Player, type PointMarks} from './scoutPoint';

export type PlayerLocation = Pick<Player, 'bunkerId' | 'x' | 'y'>;
type LaneKey = Pick<Lane, 'slot' | 'targetId'>;

export const NOT_ELIMINATED = {eliminated: false, elimPhase: null, elimGapId: null} as const;

export function createPlayer(slot: number, {bunkerId, x, y}: PlayerLocation): Player {
  return {slot, bunkerId, x, y, runAndGun: false, secondaryBunkerId: null, ...NOT_ELIMINATED};
}

/** Returns the lowest unused slot, or null when all are taken. */
export function findFreeSlot({players}: PointMarks): number | null {
  for (let slot = 1; slot <= MAX_PLAYER_COUNT; slot++) {
    if (!players.some(player => player.slot === slot)) return slot;
  }
  return null;
}

export function addPlayer(entry: PointEntry, slot: number, location: PlayerLocation): PointEntry {
  const players = [...entry.players, createPlayer(slot, location)];
  return {...entry, players: players.sort((first, second) => first.slot - second.slot)};
}

export function updatePlayer(entry: PointEntry, slot: number, changes: Partial<Player>): PointEntry {
  return {
    ...entry,
    players: entry.players.map(player => (player.slot === slot ? {...player, ...changes} : player)),
  };
}

/** Drops the player's secondary or lane if it leads to the new bunker. */
export function movePlayer(
  entry: PointEntry,
  {slot, secondaryBunkerId}: Player,
  location: PlayerLocation,
): PointEntry {
  const {bunkerId} = location;
  const movedEntry = updatePlayer(entry, slot, {
    ...location,
    secondaryBunkerId: secondaryBunkerId === bunkerId ? null : secondaryBunkerId,
  });
  return bunkerId === null ? movedEntry : removeLane(movedEntry, {slot, targetId: bunkerId});
}

/** Removes the player's lanes too. The other players keep their slots. */
export function removePlayer(entry: PointEntry, slot: number): PointEntry {
  return {
    ...entry,
    players: entry.players.filter(player => player.slot !== slot),
    lanes: entry.lanes.filter(lane => lane.slot !== slot),
  };
}

function isSameLane(first: LaneKey, second: LaneKey): boolean {
  return first.slot === second.slot && first.targetId === second.targetId;
}

export function findLane({lanes}: PointMarks, key: LaneKey): Lane | null {
  return lanes.find(lane => isSameLane(lane, key)) ?? null;
}

/** Adds `lane`, or replaces the one with its slot and target. */
export function setLane(entry: PointEntry, lane: Lane): PointEntry {
  const lanes = findLane(entry, lane)
    ? entry.lanes.map(other => (isSameLane(other, lane) ? lane : other))
    : [...entry.lanes, lane];
  return {...entry, lanes};
}

export function removeLane(entry: PointEntry, key: LaneKey): PointEntry {
  return {...entry, lanes: entry.lanes.filter(lane => !isSameLane(lane, key))};
}

/** Replaces the marks of `entry` with the positions of `source`, mirrored to the entry's end. */
export function copyBreakout(layout: FieldLayout, entry: PointEntry, source: PointMarks): PointEntry {
  const {players} = source.side === entry.side ? source : createPointMirror(layout)(source);
  return {...entry, players: players.map(player => createPlayer(player.slot, player)), lanes: []};
}
