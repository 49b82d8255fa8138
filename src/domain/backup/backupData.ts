import {z} from 'zod';

import {drillPresetSchema} from '../drill/drillPreset';
import {drillSessionSchema} from '../drill/drillSession';
import {fieldTemplateSchema} from '../field/fieldLayout';
import {leagueFormatSchema, ruleSetPresetSchema} from '../match/matchConfig';
import {matchRecordSchema} from '../match/matchRecord';
import {practicePointSchema} from '../practice/practicePoint';
import {gameSchema, scoutingEventSchema, teamSchema} from '../scouting/scoutingEvent';
import {laneMarkSchema, type MarkedPoint, playerMarkSchema, scoutPointSchema} from '../scouting/scoutPoint';
import {settingsSchema} from '../settings/settings';
import {pointChoiceSchema} from './pointChoice';

const MARK_PARENT_KEYS = {eventId: true, pointId: true} as const;

/** A file nests marks in their point, without the ids that the nesting implies. */
const markedPointSchema = scoutPointSchema
  .extend({
    players: z.array(playerMarkSchema.omit(MARK_PARENT_KEYS)),
    lanes: z.array(laneMarkSchema.omit(MARK_PARENT_KEYS)),
  })
  .transform((point): MarkedPoint => {
    const parentIds = {eventId: point.eventId, pointId: point.id};
    return {
      ...point,
      players: point.players.map(player => ({...player, ...parentIds})),
      lanes: point.lanes.map(lane => ({...lane, ...parentIds})),
    };
  });

/** The schema of one record of each collection in a file. */
export const RECORD_SCHEMAS = {
  settings: settingsSchema,
  matches: matchRecordSchema,
  ruleSetPresets: ruleSetPresetSchema,
  leagueFormats: leagueFormatSchema,
  practicePoints: practicePointSchema,
  drillPresets: drillPresetSchema,
  drillSessions: drillSessionSchema,
  fields: fieldTemplateSchema,
  events: scoutingEventSchema,
  teams: teamSchema,
  games: gameSchema,
  points: markedPointSchema,
  pointChoices: pointChoiceSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;

export type BackupData = {[Name in CollectionName]: z.output<(typeof RECORD_SCHEMAS)[Name]>[]};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map(name => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

/** The collections that `collections` omits are empty. */
export function createBackupData(collections: Partial<BackupData> = {}): BackupData {
  return {...mapCollections(() => []), ...collections};
}
