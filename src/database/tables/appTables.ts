import type {StoredRecord} from '../../domain/record';
import type {Settings} from '../../domain/settings/settings';
import {defineTable} from '../Table';

export const settingsTable = defineTable<Settings>('settings', {
  themeId: {type: 'number'},
  dynamicBg: {type: 'boolean'},
  darkMode: {type: 'boolean'},
  cueVolume: {type: 'number'},
  lengthUnit: {type: 'string'},
});

export const draftsTable = defineTable<StoredRecord & {value: unknown}>('drafts', {value: {type: 'json'}});
