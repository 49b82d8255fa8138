import {ExportScreen} from './ExportScreen';

export type ExportSubject =
  /** With `pointId`, the image holds that point only. */
  | {kind: 'game'; gameId: string; pointId?: string}
  | {kind: 'report'; eventId: string; teamId: string}
  | {kind: 'match'; matchId: string};

export type ExportRoutes = {Export: ExportSubject};

export const EXPORT_SCREENS = {Export: ExportScreen};
