export type SettingsRoutes = {Settings: undefined};

export const SETTINGS_SCREENS = {Settings: (): null => null};
