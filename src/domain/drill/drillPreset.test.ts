import {buildDrillPreset} from '../../../test/trainingBuilders';
import {BUILT_IN_DRILL_PRESETS, findDrillInstructions} from './builtInDrillPresets';
import {drillPresetSchema, validateDrillConfig} from './drillPreset';

it.each([
  {workS: 1, restS: 0, rounds: 1, bpm: 30},
  {workS: 600, restS: 600, rounds: 50, bpm: 240},
])('accepts the bounds %j', config => {
  expect(validateDrillConfig(buildDrillPreset(config))).toEqual({});
});

it.each([
  ['name', '  '],
  ['workS', 0],
  ['workS', 601],
  ['restS', 601],
  ['rounds', 0],
  ['rounds', 51],
  ['bpm', 29],
  ['bpm', 241],
])('reports an error for %s %j', (fieldName, value) => {
  expect(Object.keys(validateDrillConfig(buildDrillPreset({[fieldName]: value})))).toEqual([fieldName]);
});

it.each(BUILT_IN_DRILL_PRESETS)('has a valid built-in preset "$name"', preset => {
  expect(drillPresetSchema.parse(preset)).toEqual(preset);
});

it('returns no instructions for a renamed built-in preset', () => {
  expect(findDrillInstructions({...BUILT_IN_DRILL_PRESETS[0], name: 'Push-ups'})).toBeNull();
});
