import type {Bunker, FieldLayout, FieldPosition, Gap} from '../field/fieldLayout';
import {type FieldTouch, findNearestBunker, findNearestGap, findNearestTarget} from '../field/hitTesting';
import {getItemCenter} from '../field/itemGeometry';
import {findLane, movePlayer, type PlayerLocation, setLane, updatePlayer} from './entryEdits';
import type {PointEntry} from './pointDraft';
import type {Player} from './scoutPoint';

export const BOARD_MODES = ['position', 'lane', 'runAndGun', 'secondary', 'elimination'] as const;
export type BoardMode = (typeof BOARD_MODES)[number];
export type Target = Bunker | Gap;

export interface Selection {
  slot: number;
  /** Selects one of the player's lanes. */
  laneTargetId?: string;
}

/** The effect of one gesture. */
export interface BoardChange {
  entry: PointEntry;
  selection: Selection | null;
  /** Tells the user why nothing was added. */
  warning?: string;
}

/** Where a drag from `player` ended. `target` is null if no valid one is in range. */
export interface Drop {
  player: Player;
  position: FieldPosition;
  target: Target | null;
}

interface ModeRules {
  findTarget(layout: FieldLayout, touch: FieldTouch, player: Player): Target | null;
  applyDrop(entry: PointEntry, drop: Drop): BoardChange;
  applyPlayerTap(entry: PointEntry, player: Player): BoardChange;
}

export function rejectGesture(entry: PointEntry, warning: string): BoardChange {
  return {entry, selection: null, warning};
}

/** Snaps to `bunker`, or keeps `position` in open field. */
export function toPlayerLocation(position: FieldPosition, bunker: Target | null): PlayerLocation {
  return bunker ? {bunkerId: bunker.id, ...getItemCenter(bunker)} : {bunkerId: null, ...position};
}

/** A drag that returns to the player's own bunker has no target, so it adds nothing. */
function excludeOwnBunker(target: Target | null, player: Player): Target | null {
  return target?.id === player.bunkerId ? null : target;
}

function selectPlayer(entry: PointEntry, {slot}: Player): BoardChange {
  return {entry, selection: {slot}};
}

function changePlayer(entry: PointEntry, player: Player, changes: Partial<Player>): BoardChange {
  return selectPlayer(updatePlayer(entry, player.slot, changes), player);
}

function toggleRunAndGun(entry: PointEntry, player: Player): BoardChange {
  return changePlayer(entry, player, {runAndGun: !player.runAndGun});
}

/** A player with a secondary survived the break, and eliminations are entered in the order in which they happen. */
function proposeEliminationPhase({players}: PointEntry, player: Player): Player['elimPhase'] {
  return player.secondaryBunkerId !== null || players.some(({elimPhase}) => elimPhase === 'after')
    ? 'after'
    : 'break';
}

function eliminatePlayer(entry: PointEntry, player: Player, elimGapId = player.elimGapId): BoardChange {
  const elimPhase = player.elimPhase ?? proposeEliminationPhase(entry, player);
  return changePlayer(entry, player, {eliminated: true, elimPhase, elimGapId});
}

export const MODE_RULES: Record<BoardMode, ModeRules> = {
  position: {
    findTarget: findNearestBunker,
    applyDrop: (entry, {player, position, target}) =>
      selectPlayer(movePlayer(entry, player, toPlayerLocation(position, target)), player),
    applyPlayerTap: selectPlayer,
  },
  lane: {
    findTarget: (layout, touch, player) => excludeOwnBunker(findNearestTarget(layout, touch), player),
    applyDrop(entry, {player: {slot}, target}) {
      if (!target) return rejectGesture(entry, 'No lane added. End the drag on a bunker or a gap.');
      const key = {slot, targetId: target.id};
      const lane = findLane(entry, key) ?? {...key, outcome: 'none'};
      return {entry: setLane(entry, lane), selection: {slot, laneTargetId: target.id}};
    },
    applyPlayerTap: selectPlayer,
  },
  runAndGun: {
    findTarget: () => null,
    // A tap in gloves often slides far enough to arrive as a drag.
    applyDrop: (entry, {player}) => toggleRunAndGun(entry, player),
    applyPlayerTap: toggleRunAndGun,
  },
  secondary: {
    findTarget: (layout, touch, player) => excludeOwnBunker(findNearestBunker(layout, touch), player),
    applyDrop: (entry, {player, target}) =>
      target
        ? changePlayer(entry, player, {secondaryBunkerId: target.id})
        : rejectGesture(entry, 'No secondary added. End the drag on another bunker.'),
    applyPlayerTap: selectPlayer,
  },
  elimination: {
    findTarget: findNearestGap,
    applyDrop: (entry, {player, target}) =>
      target
        ? eliminatePlayer(entry, player, target.id)
        : rejectGesture(entry, 'No elimination added. Tap the player, or drag to a gap.'),
    applyPlayerTap: eliminatePlayer,
  },
};
