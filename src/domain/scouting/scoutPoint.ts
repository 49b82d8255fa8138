import {z} from 'zod';

import {coordinateSchema} from '../field/fieldLayout';
import {idSchema, recordSchema, timestampSchema} from '../record';

export const MAX_PLAYER_COUNT = 5;

const slotSchema = z.int().min(1).max(MAX_PLAYER_COUNT);

export const scoutPointSchema = recordSchema.extend({
  /** Repeats the game's `eventId`, as the marks do, so that one indexed query per table loads an event. */
  eventId: idSchema,
  gameId: idSchema,
  number: z.int().min(1),
  /** The end that the scouted team starts from. */
  side: z.enum(['left', 'right']),
  result: z.enum(['won', 'lost', 'noPoint']),
  createdAt: timestampSchema,
});

const markSchema = recordSchema.extend({eventId: idSchema, pointId: idSchema, slot: slotSchema});

export const playerMarkSchema = markSchema.extend({
  /** Null for a position in open field. */
  bunkerId: idSchema.nullable(),
  x: coordinateSchema,
  y: coordinateSchema,
  runAndGun: z.boolean(),
  secondaryBunkerId: idSchema.nullable(),
  eliminated: z.boolean(),
  /** Null unless `eliminated` is true. */
  elimPhase: z.enum(['break', 'after']).nullable(),
  elimGapId: idSchema.nullable(),
});

export const laneMarkSchema = markSchema.extend({
  /** Id of a bunker or a gap. */
  targetId: idSchema,
  outcome: z.enum(['kill', 'none']),
});

export type ScoutPoint = z.infer<typeof scoutPointSchema>;
export type PlayerMark = z.infer<typeof playerMarkSchema>;
export type LaneMark = z.infer<typeof laneMarkSchema>;
export type FieldSide = ScoutPoint['side'];
export type PointResult = ScoutPoint['result'];

type RecordKey = 'id' | 'updatedAt' | 'eventId' | 'pointId';
export type Player = Omit<PlayerMark, RecordKey>;
export type Lane = Omit<LaneMark, RecordKey>;

/** The drawable part of a point, saved or not. */
export interface PointMarks {
  side: FieldSide;
  players: readonly Player[];
  lanes: readonly Lane[];
}

/** A point with its marks: the unit that is saved, drawn, analyzed and merged. */
export interface MarkedPoint extends ScoutPoint {
  players: PlayerMark[];
  lanes: LaneMark[];
}

/** Turns `marks` into records that belong to `point` and share its `updatedAt`. */
export function createMarkedPoint(
  point: Omit<ScoutPoint, 'side'>,
  {side, players, lanes}: PointMarks,
  createId: () => string,
): MarkedPoint {
  const owner = {eventId: point.eventId, pointId: point.id, updatedAt: point.updatedAt};
  return {
    ...point,
    side,
    players: players.map(player => ({...player, ...owner, id: createId()})),
    lanes: lanes.map(lane => ({...lane, ...owner, id: createId()})),
  };
}
