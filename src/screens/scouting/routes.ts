import {ScoutingScreen} from './ScoutingScreen';

export type ScoutingRoutes = {Scouting: undefined};

export const SCOUTING_SCREENS = {Scouting: ScoutingScreen};
