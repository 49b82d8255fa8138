import type {EditorTool} from '../../stores/field/FieldEditorStore';
import {ScoutBoardScreen} from './board/ScoutBoardScreen';
import {EventDetailScreen} from './event/EventDetailScreen';
import {EventLayoutScreen} from './event/EventLayoutScreen';
import {CreateEventScreen} from './events/CreateEventScreen';
import {GameScreen} from './game/GameScreen';
import {ScoutingScreen} from './ScoutingScreen';

export type ScoutingRoutes = {
  Scouting: undefined;
  CreateEvent: undefined;
  EventDetail: {eventId: string};
  EventLayout: {eventId: string; initialTool?: EditorTool};
  Game: {gameId: string};
  /** Without a `pointId`, the board opens the game's next point. */
  ScoutBoard: {gameId: string; pointId?: string | null};
};

export const SCOUTING_SCREENS = {
  Scouting: ScoutingScreen,
  CreateEvent: CreateEventScreen,
  EventDetail: EventDetailScreen,
  EventLayout: EventLayoutScreen,
  Game: GameScreen,
  ScoutBoard: ScoutBoardScreen,
};
