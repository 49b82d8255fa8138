import type {PointChoice} from '../../domain/backup/pointChoice';
import {defineTable} from '../Table';

export const pointChoicesTable = defineTable<PointChoice>('pointChoices', {
  eventId: {type: 'string', isIndexed: true},
  keptPointId: {type: 'string'},
});
