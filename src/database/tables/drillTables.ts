import type {DrillPreset} from '../../domain/drill/drillPreset';
import type {DrillSession} from '../../domain/drill/drillSession';
import {defineTable} from '../Table';

export const drillPresetsTable = defineTable<DrillPreset>('drillPresets', {
  name: {type: 'string'},
  workS: {type: 'number'},
  restS: {type: 'number'},
  rounds: {type: 'number'},
  bpm: {type: 'number', isOptional: true},
  cue: {type: 'string'},
  builtIn: {type: 'boolean'},
});

export const drillSessionsTable = defineTable<DrillSession>('drillSessions', {
  presetId: {type: 'string', isIndexed: true},
  presetName: {type: 'string'},
  completedRounds: {type: 'number'},
  totalMs: {type: 'number'},
  rating: {type: 'number'},
  note: {type: 'string'},
  createdAt: {type: 'number', isIndexed: true},
});
