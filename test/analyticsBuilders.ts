import {computeAnalytics} from '../src/domain/analytics/computeAnalytics';
import {resolveEvent} from '../src/domain/analytics/resolveEvent';
import {createBuiltInFieldTemplates} from '../src/domain/field/builtInFieldTemplates';
import {listItems} from '../src/domain/field/fieldLayout';
import {formatItemName} from '../src/domain/field/mirroring';

export const LAYOUT = createBuiltInFieldTemplates()[0].layout;

const RECORD = {eventId: 'event', updatedAt: 1};

/**
 * Builds a point whose marks name their items as the team sees them from `side`, such as "Snake 1 (far)".
 * A player is a bunker name, or {bunker, secondary, out, gap} plus any PlayerMark fields. A lane is [target, outcome, slot].
 */
function buildPoint(layout, {side = 'left', players = [], lanes = [], ...overrides}, index) {
  const pointId = `point-${index + 1}`;

  function findItem(name) {
    const item = listItems(layout).find(
      candidate => name?.startsWith(candidate.name) && formatItemName(layout, candidate, side) === name,
    );
    if (name !== undefined && !item) throw new Error(`layout has no item named "${name}"`);
    return item;
  }

  function buildPlayer(player, playerIndex) {
    const {bunker, secondary, out, gap, ...fields} = typeof player === 'string' ? {bunker: player} : player;
    const {id: bunkerId = null, x = 0.2, y = 0.5} = findItem(bunker) ?? {};
    return {
      ...RECORD,
      id: `${pointId}-player-${playerIndex}`,
      pointId,
      slot: playerIndex + 1,
      bunkerId,
      x,
      y,
      runAndGun: false,
      secondaryBunkerId: findItem(secondary)?.id ?? null,
      eliminated: out !== undefined,
      elimPhase: out ?? null,
      elimGapId: findItem(gap)?.id ?? null,
      ...fields,
    };
  }

  function buildLane([target, outcome, slot = 1], laneIndex) {
    return {
      ...RECORD,
      id: `${pointId}-lane-${laneIndex}`,
      pointId,
      slot,
      targetId: findItem(target).id,
      outcome,
    };
  }

  return {
    ...RECORD,
    id: pointId,
    gameId: 'prelim',
    number: index + 1,
    side,
    result: 'won',
    createdAt: index,
    players: players.map(buildPlayer),
    lanes: lanes.map(buildLane),
    ...overrides,
  };
}

/** Returns the event "Spring Open". Games "prelim" (the default) and "final" are Northside's, and "scrimmage" is Static's. */
export function buildEventData(points, {layout = LAYOUT, teamName = 'Northside'} = {}) {
  return {
    event: {
      id: 'event',
      updatedAt: 1,
      name: 'Spring Open',
      date: '2027-03-13',
      layout,
      sourceTemplateId: 'template',
    },
    teams: [
      {...RECORD, id: 'northside', name: teamName},
      {...RECORD, id: 'static', name: 'Static'},
    ],
    games: [
      {...RECORD, id: 'prelim', teamId: 'northside', label: 'Prelim', createdAt: 1},
      {...RECORD, id: 'final', teamId: 'northside', label: 'Final', createdAt: 2},
      {...RECORD, id: 'scrimmage', teamId: 'static', label: 'Scrimmage', createdAt: 3},
    ],
    points: points.map((point, index) => buildPoint(layout, point, index)),
  };
}

export function analyzePoints(points, {filter = {}, layout = LAYOUT} = {}) {
  return computeAnalytics(resolveEvent(buildEventData(points, {layout})), filter);
}

export function repeatPoint(count, point = {}) {
  return Array.from({length: count}, () => point);
}

/** Returns one "Home 3/4" per statistic. */
export function formatRows(statistics) {
  return statistics.map(({label, count, total}) => `${label} ${count}/${total}`);
}
