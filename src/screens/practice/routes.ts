export type PracticeRoutes = Record<never, never>;

export const PRACTICE_SCREENS = {};
