import {AboutScreen} from './about/AboutScreen';
import {LicensesScreen} from './about/LicensesScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsRoutes = {Settings: undefined; About: undefined; Licenses: undefined};

export const SETTINGS_SCREENS = {Settings: SettingsScreen, About: AboutScreen, Licenses: LicensesScreen};
