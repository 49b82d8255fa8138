export type AnalyticsRoutes = {
  Analytics: {eventId: string; teamId?: string; gameId?: string};
  ScoutingReport: {eventId: string; teamId: string};
};

export const ANALYTICS_SCREENS = {Analytics: (): null => null, ScoutingReport: (): null => null};
