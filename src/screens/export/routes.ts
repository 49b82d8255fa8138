import {ExportScreen} from './ExportScreen';

export type ExportSubject =
  | {kind: 'point'; eventId: string; pointId: string}
  | {kind: 'game'; eventId: string; gameId: string}
  | {kind: 'report'; eventId: string; teamId: string}
  | {kind: 'match'; matchId: string};

export type ExportRoutes = {Export: ExportSubject};

export const EXPORT_SCREENS = {Export: ExportScreen};
