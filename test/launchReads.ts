import {prepareDataset} from '../dev/datasets/prepareDataset';
import {START_WALL_TIME_MS} from './FakeClock';

const FOREIGN_KEYS = ['eventId', 'teamId', 'gameId', 'pointId'];

/** Returns `seasonCount` independent copies of the sample dataset. */
export function prepareSeasons(seasonCount) {
  const operations = prepareDataset('sample', START_WALL_TIME_MS);
  return Array.from({length: seasonCount}, (_, seasonIndex) =>
    operations.map(({tableName, id, row}) => {
      const foreignKeys = FOREIGN_KEYS.filter(key => key in row).map(key => [
        key,
        `${row[key]}-${seasonIndex}`,
      ]);
      return {tableName, id: `${id}-${seasonIndex}`, row: {...row, ...Object.fromEntries(foreignKeys)}};
    }),
  ).flat();
}

/** Returns a counter of the rows that the queries of `adapter` return from now on. */
export function countReturnedRows(adapter) {
  const counter = {rowCount: 0};
  for (const methodName of ['query', 'queryIds', 'unsafeQueryRaw']) {
    const runQuery = adapter[methodName].bind(adapter);
    adapter[methodName] = (query, callback) =>
      runQuery(query, result => {
        counter.rowCount += result.value.length;
        callback(result);
      });
  }
  return counter;
}
