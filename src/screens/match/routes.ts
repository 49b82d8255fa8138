export type MatchRoutes = Record<never, never>;

export const MATCH_SCREENS = {};
