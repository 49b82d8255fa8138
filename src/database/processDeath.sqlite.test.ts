import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {build} from 'esbuild';

import {createRandomGenerator} from '../../dev/datasets/dataset';
import {openSqliteDatabase} from '../../test/openSqliteDatabase';
import {buildSavedPoint} from '../../test/processDeath/saveSequence';
import {readAllTables} from '../../test/readAllTables';
import {indexById} from '../domain/backup/recordIds';

const KILL_COUNT = 100;
const MAX_KILL_DELAY_MS = 100;
const CHILD_SOURCE_PATH = require.resolve('../../test/processDeath/savePointsUntilKilled.ts');

const getRandom = createRandomGenerator(20_270_313);
const KILLS = Array.from({length: KILL_COUNT}, (_, killIndex) => ({
  killIndex,
  delayMs: Math.floor(getRandom() * MAX_KILL_DELAY_MS),
}));

const directory = mkdtempSync(path.join(tmpdir(), 'paintball-'));
const childPath = path.join(directory, 'child.js');

// One bundle, because loading the child's modules separately takes over a second per process.
const childBuild = build({
  entryPoints: [CHILD_SOURCE_PATH],
  outfile: childPath,
  bundle: true,
  platform: 'node',
  external: ['better-sqlite3'],
});

afterAll(() => rmSync(directory, {recursive: true}));

/** Sends SIGKILL `delayMs` after the child's first save, and returns the number of saves that it confirmed. */
async function killSavingProcess(databasePath, delayMs) {
  await childBuild;
  const child = spawn(process.execPath, [childPath, databasePath], {
    env: {NODE_PATH: path.resolve('node_modules')},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let confirmedCount = 0;
  child.stdout.on('data', bytes => (confirmedCount += bytes.length));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMs));
  const [exitCode, signal] = await once(child, 'close');
  if (signal !== 'SIGKILL') throw new Error(`The child exited with code ${exitCode} before the kill`);
  return confirmedCount;
}

/** Returns the point and mark records after the first `saveCount` saves. */
function listExpectedRecords(saveCount) {
  const savedPoints = Array.from({length: saveCount}, (_, saveIndex) => buildSavedPoint(saveIndex));
  return [...indexById(savedPoints).values()].flatMap(({players, lanes, ...point}) => [
    point,
    ...players,
    ...lanes,
  ]);
}

it.concurrent.each(KILLS)(
  'keeps every confirmed save and no partial point after kill $killIndex at $delayMs ms',
  async ({killIndex, delayMs}) => {
    const databasePath = path.join(directory, `${killIndex}.db`);

    const confirmedCount = await killSavingProcess(databasePath, delayMs);

    const {scoutPoints, playerMarks, laneMarks} = await readAllTables(await openSqliteDatabase(databasePath));
    // The kill can fall between a commit and its confirmation. `updatedAt` holds the index of the save.
    const hasUnconfirmedSave = scoutPoints.some(point => point.updatedAt === confirmedCount);
    const expectedRecords = listExpectedRecords(hasUnconfirmedSave ? confirmedCount + 1 : confirmedCount);
    expect(Object.fromEntries(indexById([...scoutPoints, ...playerMarks, ...laneMarks]))).toEqual(
      Object.fromEntries(indexById(expectedRecords)),
    );
  },
);
