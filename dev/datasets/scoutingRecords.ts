import {prepareSave, type WriteOperation} from '../../src/database/operations';
import {prepareSavePoint} from '../../src/database/scouting/pointQueries';
import {eventsTable, gamesTable, teamsTable} from '../../src/database/tables/scoutingTables';
import type {EventData} from '../../src/domain/scouting/eventData';
import {MINUTE_MS} from '../../src/domain/time/duration';
import {type DatasetOptions, DAY_MS, LARGE_RECORD_COUNT} from './dataset';
import {createUniformPlan, type EventPlan, simulateEvent} from './simulateEvent';

const LARGE_EVENT_POINT_COUNT = 500;
const EVENT_INTERVAL_MS = 35 * DAY_MS;

const SAMPLE_PLANS: readonly EventPlan[] = [
  {
    id: 'sample-spring-open',
    name: 'Spring Open',
    templateName: 'Crossfire',
    pointCounts: {
      Northside: {'Prelim 1': 7, 'Prelim 2': 3, 'Prelim 3': 6, Quarterfinal: 8},
      'Iron Wolves': {'Prelim 1': 6, 'Prelim 2': 5},
      'Bayou Kings': {'Prelim 1': 7, 'Prelim 2': 4},
      Static: {Scrimmage: 30},
      'Harbor City Havoc': {'Prelim 1': 6},
      Outlaws: {'Prelim 1': 1},
    },
  },
  {
    id: 'sample-winter-classic',
    name: 'Winter Classic',
    templateName: 'Switchback',
    pointCounts: {Northside: {Semifinal: 7}, Outlaws: {'Prelim 1': 5, Final: 8}, Static: {'Prelim 1': 6}},
  },
  {
    id: 'sample-new-year-cup',
    name: 'New Year Cup',
    templateName: 'Fortress',
    pointCounts: {'Iron Wolves': {'Prelim 1': 5}, 'Bayou Kings': {'Prelim 1': 6}},
  },
];

export function prepareEventRecords({event, teams, games, points}: EventData): WriteOperation[] {
  return [
    prepareSave(eventsTable, event),
    ...teams.map(team => prepareSave(teamsTable, team)),
    ...games.map(game => prepareSave(gamesTable, game)),
    ...points.flatMap(prepareSavePoint),
  ];
}

export function prepareScoutingRecords({size, nowMs, getRandom}: DatasetOptions): WriteOperation[] {
  const plans =
    size === 'sample'
      ? SAMPLE_PLANS
      : Array.from({length: LARGE_RECORD_COUNT / LARGE_EVENT_POINT_COUNT}, (_, index) =>
          createUniformPlan(index + 1, LARGE_EVENT_POINT_COUNT),
        );
  return plans.flatMap((plan, index) =>
    prepareEventRecords(simulateEvent(plan, nowMs - MINUTE_MS - index * EVENT_INTERVAL_MS, getRandom)),
  );
}
