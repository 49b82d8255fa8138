import type {LeagueFormat, RuleSetPreset} from '../../domain/match/matchConfig';
import type {MatchRecord} from '../../domain/match/matchRecord';
import {defineTable} from '../Table';

export const matchRecordsTable = defineTable<MatchRecord>('matchRecords', {
  mode: {type: 'string'},
  ruleSet: {type: 'string'},
  formatName: {type: 'string', isOptional: true},
  config: {type: 'json'},
  teamA: {type: 'string'},
  teamB: {type: 'string'},
  scoreA: {type: 'number'},
  scoreB: {type: 'number'},
  flagHoldAMs: {type: 'number'},
  flagHoldBMs: {type: 'number'},
  rounds: {type: 'number'},
  points: {type: 'json'},
  winner: {type: 'string', isOptional: true},
  endReason: {type: 'string'},
  startedAt: {type: 'number', isIndexed: true},
  durationMs: {type: 'number'},
});

export const ruleSetPresetsTable = defineTable<RuleSetPreset>('ruleSetPresets', {
  mode: {type: 'string'},
  ruleSet: {type: 'string'},
  defaults: {type: 'json'},
});

export const leagueFormatsTable = defineTable<LeagueFormat>('leagueFormats', {
  name: {type: 'string'},
  config: {type: 'json'},
});
