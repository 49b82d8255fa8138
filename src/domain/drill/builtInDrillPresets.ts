import type {DrillPreset} from './drillPreset';

export const BUILT_IN_DRILL_PRESETS: readonly DrillPreset[] = [];
