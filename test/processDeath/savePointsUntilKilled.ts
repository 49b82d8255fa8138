// The child process of processDeath.sqlite.test.ts. Its argument is the database path.
import {writeSync} from 'node:fs';

import {PointDraftRepository} from '../../src/database/scouting/PointDraftRepository';
import {PointRepository} from '../../src/database/scouting/PointRepository';
import {openSqliteDatabase} from '../openSqliteDatabase';
import {buildSavedPoint} from './saveSequence';

async function savePointsUntilKilled(databasePath) {
  const database = await openSqliteDatabase(databasePath);
  const repository = new PointRepository(database, new PointDraftRepository(database));
  for (let saveIndex = 0; ; saveIndex++) {
    const point = buildSavedPoint(saveIndex);
    await repository.savePoint(point, {gameId: point.gameId, pointId: null});
    // One byte confirms one save. The write is synchronous, so a kill cannot lose it.
    writeSync(process.stdout.fd, '.');
  }
}

savePointsUntilKilled(process.argv[2]);
