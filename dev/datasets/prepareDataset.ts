import type {WriteOperation} from '../../src/database/operations';
import {createRandomGenerator, DATASET_SEED, type DatasetOptions} from './dataset';
import {prepareDrillRecords} from './drillRecords';
import {prepareMatchRecords} from './matchRecords';
import {preparePracticeRecords} from './practiceRecords';
import {prepareScoutingRecords} from './scoutingRecords';

export function prepareDataset(size: DatasetOptions['size'], nowMs: number): WriteOperation[] {
  // Each section has its own generator, so a change to one section leaves the others' records as they are.
  return [prepareMatchRecords, preparePracticeRecords, prepareDrillRecords, prepareScoutingRecords].flatMap(
    prepareRecords => prepareRecords({size, nowMs, getRandom: createRandomGenerator(DATASET_SEED)}),
  );
}
