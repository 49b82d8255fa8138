import type {DrillConfig, DrillPreset} from './drillPreset';

interface BuiltInDrill {
  id: string;
  config: DrillConfig;
  instructions: string;
}

const BUILT_IN_DRILLS: readonly BuiltInDrill[] = [
  {
    id: 'built-in-snap-shooting',
    config: {name: 'Snap shooting', workS: 20, restS: 10, rounds: 8, bpm: 90, cue: 'horn'},
    instructions: 'Out and fire on one click, back in on the next. Change sides each round.',
  },
  {
    id: 'built-in-run-and-gun',
    config: {name: 'Run-and-gun', workS: 8, restS: 30, rounds: 10, bpm: null, cue: 'horn'},
    instructions: 'Run to the corner with your stream on one target. Walk back as you rest.',
  },
  {
    id: 'built-in-laning',
    config: {name: 'Laning off the break', workS: 5, restS: 15, rounds: 12, bpm: null, cue: 'horn'},
    instructions: 'Barrel on the start station. On the horn, put your first ball through the gap.',
  },
  {
    id: 'built-in-reloads',
    config: {name: 'Reloads', workS: 10, restS: 15, rounds: 8, bpm: null, cue: 'buzzer'},
    instructions: 'Load a full pod while your marker stays up and on its lane.',
  },
  {
    id: 'built-in-slides',
    config: {name: 'Slides and dives', workS: 6, restS: 40, rounds: 8, bpm: null, cue: 'whistle'},
    instructions: 'Sprint, go down early and come up ready to shoot.',
  },
  {
    id: 'built-in-sprints',
    config: {name: 'Breakout sprints', workS: 15, restS: 45, rounds: 6, bpm: null, cue: 'whistle'},
    instructions: 'To the fifty and back, in full gear.',
  },
  {
    id: 'built-in-hand-switches',
    config: {name: 'Hand switches', workS: 30, restS: 15, rounds: 6, bpm: 40, cue: 'bell'},
    instructions: 'On every click, switch hands and shoot the other side of the bunker.',
  },
  {
    id: 'built-in-snake-crawl',
    config: {name: 'Snake crawl', workS: 25, restS: 35, rounds: 5, bpm: 120, cue: 'whistle'},
    instructions: 'One elbow forward per click, with your hopper below the beam.',
  },
  {
    id: 'built-in-trigger-rhythm',
    config: {name: 'Trigger rhythm', workS: 30, restS: 0, rounds: 4, bpm: 240, cue: 'bell'},
    instructions: 'Two even pulls per click. Change hands at the bell.',
  },
];

export const BUILT_IN_DRILL_PRESETS: readonly DrillPreset[] = BUILT_IN_DRILLS.map(({id, config}) => ({
  ...config,
  id,
  builtIn: true,
  updatedAt: 0,
}));

/** Returns null for the user's own preset, and for a built-in one that has been renamed. */
export function findDrillInstructions({id, name}: DrillPreset): string | null {
  return BUILT_IN_DRILLS.find(drill => drill.id === id && drill.config.name === name)?.instructions ?? null;
}
