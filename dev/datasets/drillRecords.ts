import {prepareSave, type WriteOperation} from '../../src/database/operations';
import {drillPresetsTable, drillSessionsTable} from '../../src/database/tables/drillTables';
import {BUILT_IN_DRILL_PRESETS} from '../../src/domain/drill/builtInDrillPresets';
import type {DrillPreset} from '../../src/domain/drill/drillPreset';
import {buildDrillTimeline} from '../../src/domain/drill/drillTimeline';
import {MINUTE_MS} from '../../src/domain/time/duration';
import {type DatasetOptions, DAY_MS, LARGE_RECORD_COUNT, pickRandomItem} from './dataset';

const SIZES = {
  sample: {sessionCount: 46, dayCount: 55},
  large: {sessionCount: LARGE_RECORD_COUNT, dayCount: 3650},
};
const EARLY_END_PROBABILITY = 0.15;
const RATINGS = [2, 3, 4, 4, 4, 5, 5];
const NOTES = ['Left hand still slow', 'First ball on target', 'Elbow showing on the wrap', '', '', ''];

const CUSTOM_PRESET: DrillPreset = {
  id: 'sample-drill-preset',
  name: 'Corner gunfight',
  workS: 45,
  restS: 20,
  rounds: 5,
  bpm: 60,
  cue: 'buzzer',
  builtIn: false,
  updatedAt: 1,
};
const PRESETS = [CUSTOM_PRESET, ...BUILT_IN_DRILL_PRESETS];

export function prepareDrillRecords({size, nowMs, getRandom}: DatasetOptions): WriteOperation[] {
  const {sessionCount, dayCount} = SIZES[size];
  const sessionOperations = Array.from({length: sessionCount}, (_, index) => {
    const preset = pickRandomItem(PRESETS, getRandom);
    const completedRounds = getRandom() < EARLY_END_PROBABILITY ? preset.rounds - 2 : preset.rounds;
    // The exponent makes sessions more frequent toward the present.
    const ageInDays = Math.floor(((index + getRandom()) / sessionCount) ** 1.15 * dayCount);
    const createdAt = nowMs - ageInDays * DAY_MS - Math.round((20 + getRandom() * 300) * MINUTE_MS);
    return prepareSave(drillSessionsTable, {
      id: `sample-drill-session-${index}`,
      presetId: preset.id,
      presetName: preset.name,
      completedRounds,
      totalMs: buildDrillTimeline({...preset, rounds: completedRounds}).totalMs,
      rating: pickRandomItem(RATINGS, getRandom),
      note: pickRandomItem(NOTES, getRandom),
      createdAt,
      updatedAt: createdAt,
    });
  });
  return [prepareSave(drillPresetsTable, CUSTOM_PRESET), ...sessionOperations];
}
