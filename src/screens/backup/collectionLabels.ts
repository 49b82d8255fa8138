import type {IconName} from '../../components/Icon';
import type {CollectionName} from '../../domain/backup/backupData';

export interface CollectionLabel {
  label: string;
  icon: IconName;
}

/** Point choices are internal to the merge. */
type VisibleCollectionName = Exclude<CollectionName, 'pointChoices'>;

/** In display order. */
export const COLLECTION_LABELS: Record<VisibleCollectionName, CollectionLabel> = {
  events: {label: 'Events', icon: 'calendar'},
  teams: {label: 'Teams', icon: 'account-group'},
  games: {label: 'Games', icon: 'flag-checkered'},
  points: {label: 'Scouted points', icon: 'binoculars'},
  fields: {label: 'Fields', icon: 'shape'},
  matches: {label: 'Matches', icon: 'timer-outline'},
  practicePoints: {label: 'Practice points', icon: 'run-fast'},
  drillSessions: {label: 'Drill sessions', icon: 'metronome'},
  drillPresets: {label: 'Drill presets', icon: 'tune-variant'},
  leagueFormats: {label: 'League formats', icon: 'trophy-outline'},
  ruleSetPresets: {label: 'Match defaults', icon: 'timer-cog-outline'},
  settings: {label: 'Settings', icon: 'cog-outline'},
};

export const VISIBLE_COLLECTION_NAMES = Object.keys(COLLECTION_LABELS) as VisibleCollectionName[];
