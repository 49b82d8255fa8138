import {DrillEditorScreen} from './editor/DrillEditorScreen';
import {DrillHistoryScreen} from './history/DrillHistoryScreen';
import {DrillPresetsScreen} from './presets/DrillPresetsScreen';
import {DrillRunnerScreen} from './runner/DrillRunnerScreen';

export type DrillRoutes = {
  DrillPresets: undefined;
  /** Without `presetId` the editor creates a preset. With `isCopy` it creates one from that preset. */
  DrillEditor: {presetId?: string; isCopy?: boolean};
  DrillRunner: undefined;
  DrillHistory: undefined;
};

export const DRILL_SCREENS = {
  DrillPresets: DrillPresetsScreen,
  DrillEditor: DrillEditorScreen,
  DrillRunner: DrillRunnerScreen,
  DrillHistory: DrillHistoryScreen,
};
