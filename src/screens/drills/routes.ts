export type DrillRoutes = Record<never, never>;

export const DRILL_SCREENS = {};
