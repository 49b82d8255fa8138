import {PracticeClockScreen} from './clock/PracticeClockScreen';
import {PracticeHistoryScreen} from './history/PracticeHistoryScreen';

export type PracticeRoutes = {
  PracticeClock: undefined;
  PracticeHistory: undefined;
};

export const PRACTICE_SCREENS = {
  PracticeClock: PracticeClockScreen,
  PracticeHistory: PracticeHistoryScreen,
};
