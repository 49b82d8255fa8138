import {MatchClockScreen} from './clock/MatchClockScreen';
import {MatchHistoryScreen} from './history/MatchHistoryScreen';
import {MatchSetupScreen} from './setup/MatchSetupScreen';
import {MatchSummaryScreen} from './summary/MatchSummaryScreen';

export type MatchRoutes = {
  MatchSetup: undefined;
  MatchClock: undefined;
  MatchHistory: undefined;
  MatchSummary: {matchId: string};
};

export const MATCH_SCREENS = {
  MatchSetup: MatchSetupScreen,
  MatchClock: MatchClockScreen,
  MatchHistory: MatchHistoryScreen,
  MatchSummary: MatchSummaryScreen,
};
