import {AnalyticsPointsScreen} from './AnalyticsPointsScreen';
import {AnalyticsScreen} from './AnalyticsScreen';
import {ScoutingReportScreen} from './report/ScoutingReportScreen';

export type AnalyticsRoutes = {
  Analytics: {eventId: string; teamId?: string; gameId?: string};
  AnalyticsPoints: {eventId: string; cardTitle: string; rowLabel: string; pointIds: string[]};
  ScoutingReport: {eventId: string; teamId: string};
};

export const ANALYTICS_SCREENS = {
  Analytics: AnalyticsScreen,
  AnalyticsPoints: AnalyticsPointsScreen,
  ScoutingReport: ScoutingReportScreen,
};
