export type ScoutingRoutes = Record<never, never>;

export const SCOUTING_SCREENS = {};
