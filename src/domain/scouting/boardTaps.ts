import type {FieldLayout} from '../field/fieldLayout';
import {getDistance, getDistanceToSegment} from '../field/geometry';
import {type FieldTouch, findNearestBunker} from '../field/hitTesting';
import {getItemCenter} from '../field/itemGeometry';
import {type FieldProjection, HIT_RADIUS_PT, toViewPoint} from '../field/projection';
import {
  type BoardChange,
  type BoardMode,
  MODE_RULES,
  rejectGesture,
  type Selection,
  type Target,
  toPlayerLocation,
} from './boardModes';
import {addPlayer, findFreeSlot} from './entryEdits';
import {computeMarkers, findItemPoint, type Marker} from './markers';
import type {PointEntry} from './pointDraft';
import type {Lane, Player} from './scoutPoint';

/** What the user sees when a touch lands. */
export interface BoardView {
  layout: FieldLayout;
  projection: FieldProjection;
  mode: BoardMode;
  entry: PointEntry;
  selection: Selection | null;
}

function findNearestInRange<Item>(
  items: readonly Item[],
  getDistancePt: (item: Item) => number,
): Item | null {
  const hits = items.filter(item => getDistancePt(item) <= HIT_RADIUS_PT);
  return hits.sort((first, second) => getDistancePt(first) - getDistancePt(second))[0] ?? null;
}

export function findNearestMarker({layout, projection, entry}: BoardView, touch: FieldTouch): Marker | null {
  const point = toViewPoint(projection, touch.position);
  return findNearestInRange(computeMarkers(layout, projection, entry.players), marker =>
    getDistance(point, marker.center),
  );
}

/** A lane's end takes precedence over a line, because a longer lane can pass through it. */
function findNearestLane({layout, projection, entry}: BoardView, touch: FieldTouch): Lane | null {
  const point = toViewPoint(projection, touch.position);
  const markers = computeMarkers(layout, projection, entry.players);
  const segments = entry.lanes.flatMap(lane => {
    const start = markers.find(marker => marker.player.slot === lane.slot)?.center;
    const end = findItemPoint(layout, projection, lane.targetId);
    return start && end ? [{lane, start, end}] : [];
  });
  const segment =
    findNearestInRange(segments, ({end}) => getDistance(point, end)) ??
    findNearestInRange(segments, ({start, end}) => getDistanceToSegment(point, start, end));
  return segment?.lane ?? null;
}

/** Returns the nearest player, unless `target` is nearer and is not that player's bunker. */
function findTappedPlayer(view: BoardView, touch: FieldTouch, target: Target | null): Player | null {
  const marker = findNearestMarker(view, touch);
  if (!marker) return null;
  if (!target || target.id === marker.player.bunkerId) return marker.player;
  const point = toViewPoint(view.projection, touch.position);
  const targetPoint = toViewPoint(view.projection, getItemCenter(target));
  return getDistance(point, marker.center) < getDistance(point, targetPoint) ? marker.player : null;
}

export function findSelectedPlayer({
  entry,
  selection,
}: Pick<BoardView, 'entry' | 'selection'>): Player | null {
  return entry.players.find(player => player.slot === selection?.slot) ?? null;
}

/** A tap on the selected player adds another to that bunker. Once all are placed, a tap moves the selected one. */
function applyPositionTap(view: BoardView, touch: FieldTouch): BoardChange {
  const {entry} = view;
  const bunker = findNearestBunker(view.layout, touch);
  const tappedPlayer = findTappedPlayer(view, touch, bunker);
  const selectedPlayer = findSelectedPlayer(view);
  const slot = findFreeSlot(entry);

  if (tappedPlayer && tappedPlayer !== selectedPlayer) return {entry, selection: {slot: tappedPlayer.slot}};
  if (slot !== null) {
    const nextEntry = addPlayer(entry, slot, tappedPlayer ?? toPlayerLocation(touch.position, bunker));
    // The last player stays unselected, so that a stray sixth tap moves nobody.
    return {entry: nextEntry, selection: findFreeSlot(nextEntry) === null ? null : {slot}};
  }
  if (tappedPlayer) return {entry, selection: null};
  if (!selectedPlayer) return rejectGesture(entry, 'All five players are placed. Drag one to move it.');
  return MODE_RULES.position.applyDrop(entry, {
    player: selectedPlayer,
    position: touch.position,
    target: bunker,
  });
}

/** A tap on a player and then on a target has the effect of a drag between them. */
export function applyTap(view: BoardView, touch: FieldTouch): BoardChange {
  const {layout, mode, entry, selection} = view;
  if (mode === 'position') return applyPositionTap(view, touch);
  if (entry.players.length === 0) return rejectGesture(entry, 'Place a player first, in Position.');

  const rules = MODE_RULES[mode];
  const player = selection?.laneTargetId === undefined ? findSelectedPlayer(view) : null;
  const target = player && rules.findTarget(layout, touch, player);
  const tappedPlayer = findTappedPlayer(view, touch, target);
  if (tappedPlayer) return rules.applyPlayerTap(entry, tappedPlayer);
  if (player && target) return rules.applyDrop(entry, {player, position: touch.position, target});

  const lane = mode === 'lane' ? findNearestLane(view, touch) : null;
  if (lane) return {entry, selection: {slot: lane.slot, laneTargetId: lane.targetId}};
  return selection ? {entry, selection: null} : rejectGesture(entry, 'Start on one of the numbered players.');
}
