import type {PracticePoint} from '../../domain/practice/practicePoint';
import {defineTable} from '../Table';

export const practicePointsTable = defineTable<PracticePoint>('practicePoints', {
  sessionDate: {type: 'string', isIndexed: true},
  durationMs: {type: 'number'},
  outcome: {type: 'string', isIndexed: true},
  notes: {type: 'string'},
  breakoutTags: {type: 'json'},
  createdAt: {type: 'number', isIndexed: true},
});
