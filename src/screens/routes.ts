import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';

import type {AnalyticsRoutes} from './analytics/routes';
import type {BackupRoutes} from './backup/routes';
import type {DrillRoutes} from './drills/routes';
import type {ExportRoutes} from './export/routes';
import type {FieldRoutes} from './fields/routes';
import type {MatchRoutes} from './match/routes';
import type {PracticeRoutes} from './practice/routes';
import type {ScoutingRoutes} from './scouting/routes';
import type {SettingsRoutes} from './settings/routes';

export type Routes = {Home: undefined} & MatchRoutes &
  PracticeRoutes &
  DrillRoutes &
  FieldRoutes &
  ScoutingRoutes &
  AnalyticsRoutes &
  ExportRoutes &
  SettingsRoutes &
  BackupRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
