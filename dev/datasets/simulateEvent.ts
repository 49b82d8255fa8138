import {createBuiltInFieldTemplates} from '../../src/domain/field/builtInFieldTemplates';
import type {FieldLayout} from '../../src/domain/field/fieldLayout';
import type {EventData} from '../../src/domain/scouting/eventData';
import {createPointMirror} from '../../src/domain/scouting/mirrorPoint';
import {proposeNextSide} from '../../src/domain/scouting/nextPoint';
import type {Game} from '../../src/domain/scouting/scoutingEvent';
import {
  createMarkedPoint,
  type MarkedPoint,
  type PointMarks,
  type PointResult,
} from '../../src/domain/scouting/scoutPoint';
import {MINUTE_MS} from '../../src/domain/time/duration';
import {toLocalDate} from '../../src/domain/time/localDate';
import {createRandomGenerator, DATASET_SEED, pickRandomItem} from './dataset';
import {type Breakout, BREAKOUTS, simulateBreakout} from './simulateBreakout';

const POINT_INTERVAL_MS = 4 * MINUTE_MS;
const UNIFORM_GAME_POINT_COUNT = 10;
const TEAM_NAMES = [
  'Northside',
  'Iron Wolves',
  'Bayou Kings',
  'Static',
  'Harbor City Havoc',
  'Outlaws',
  'Red Tide',
  'Desert Dogs',
  'Mill Town',
  'Vipers',
];

export interface EventPlan {
  id: string;
  name: string;
  templateName: string;
  /** Point count by team name and game label. */
  pointCounts: Record<string, Record<string, number>>;
}

/** Distributes `pointCount` points over ten teams, in games of ten, on the 58-bunker template. */
export function createUniformPlan(eventNumber: number, pointCount: number): EventPlan {
  const pointCounts: EventPlan['pointCounts'] = {};
  let remainingCount = pointCount;
  for (let gameNumber = 1; remainingCount > 0; gameNumber++) {
    for (const teamName of TEAM_NAMES) {
      const gamePointCount = Math.min(remainingCount, UNIFORM_GAME_POINT_COUNT);
      if (gamePointCount > 0) (pointCounts[teamName] ??= {})[`Game ${gameNumber}`] = gamePointCount;
      remainingCount -= gamePointCount;
    }
  }
  return {
    id: `large-event-${eventNumber}`,
    name: `Event ${eventNumber}`,
    templateName: 'Switchback',
    pointCounts,
  };
}

/** Kills on the break make a win more likely, and losses on the break less. */
function simulateResult({players, lanes}: PointMarks, getRandom: () => number): PointResult {
  const killCount = lanes.filter(lane => lane.outcome === 'kill').length;
  const lossCount = players.filter(player => player.elimPhase === 'break').length;
  if (getRandom() < 0.04) return 'noPoint';
  return getRandom() < 0.6 + 0.25 * (killCount - lossCount) ? 'won' : 'lost';
}

/** A team prefers one breakout, and tends to repeat the one that has just won. */
function simulateGame(
  layout: FieldLayout,
  game: Game,
  {pointCount, teamIndex}: {pointCount: number; teamIndex: number},
  getRandom: () => number,
): MarkedPoint[] {
  const mirrorPoint = createPointMirror(layout);
  const weightedBreakouts = BREAKOUTS.flatMap((breakout, index) =>
    Array<Breakout>(index === teamIndex % BREAKOUTS.length ? 4 : 1).fill(breakout),
  );
  const points: MarkedPoint[] = [];
  let breakout: Breakout = [];
  for (let number = 1; number <= pointCount; number++) {
    const isRepeated = points.at(-1)?.result === 'won' && getRandom() < 0.5;
    if (!isRepeated) breakout = pickRandomItem(weightedBreakouts, getRandom);
    const marks = simulateBreakout(layout, breakout, getRandom);
    const id = `${game.id}-point-${number}`;
    const createdAt = game.createdAt + number * POINT_INTERVAL_MS;
    const result = simulateResult(marks, getRandom);
    let markCount = 0;
    points.push(
      createMarkedPoint(
        {id, eventId: game.eventId, gameId: game.id, number, result, createdAt, updatedAt: createdAt},
        proposeNextSide(points) === marks.side ? marks : mirrorPoint(marks),
        () => `${id}-mark-${markCount++}`,
      ),
    );
  }
  return points;
}

/** The event's last point is scouted at `endTimeMs`. */
export function simulateEvent(plan: EventPlan, endTimeMs: number, getRandom: () => number): EventData {
  const template = createBuiltInFieldTemplates().find(({name}) => name === plan.templateName);
  if (!template) throw new RangeError(`No built-in template is named "${plan.templateName}"`);
  const totalCount = Object.values(plan.pointCounts)
    .flatMap(counts => Object.values(counts))
    .reduce((sum, count) => sum + count, 0);
  let timeMs = endTimeMs - totalCount * POINT_INTERVAL_MS;

  const {id: eventId, name} = plan;
  const {id: sourceTemplateId, layout} = template;
  const event = {
    id: eventId,
    name,
    date: toLocalDate(endTimeMs),
    layout,
    sourceTemplateId,
    updatedAt: timeMs,
  };
  const data: EventData = {event, teams: [], games: [], points: []};
  Object.entries(plan.pointCounts).forEach(([teamName, countsByLabel], teamIndex) => {
    const teamId = `${eventId}-team-${teamIndex}`;
    data.teams.push({id: teamId, eventId, name: teamName, updatedAt: timeMs});
    Object.entries(countsByLabel).forEach(([label, pointCount], gameIndex) => {
      const game = {
        id: `${teamId}-game-${gameIndex}`,
        eventId,
        teamId,
        label,
        createdAt: timeMs,
        updatedAt: timeMs,
      };
      data.games.push(game);
      data.points.push(...simulateGame(layout, game, {pointCount, teamIndex}, getRandom));
      timeMs += pointCount * POINT_INTERVAL_MS;
    });
  });
  return data;
}

/** Returns the same event of `pointCount` points on every call, for benchmarks and tests. */
export function generateEventData(pointCount: number): EventData {
  return simulateEvent(
    createUniformPlan(1, pointCount),
    Date.UTC(2027, 2, 13, 12),
    createRandomGenerator(DATASET_SEED),
  );
}
