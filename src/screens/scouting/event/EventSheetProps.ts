import type {EventOverview} from '../../../domain/scouting/eventData';
import type {Team} from '../../../domain/scouting/scoutingEvent';

export type OpenSheet =
  {kind: 'eventMenu' | 'addTeam'} | {kind: 'addGame'; team?: Team} | {kind: 'teamMenu'; team: Team};

export interface EventSheetProps {
  overview: EventOverview;
  onClose: () => void;
}
