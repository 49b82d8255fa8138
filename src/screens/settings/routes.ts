import {SettingsScreen} from './SettingsScreen';

export type SettingsRoutes = {Settings: undefined};

export const SETTINGS_SCREENS = {Settings: SettingsScreen};
