import {COUNTDOWN_MS, type Cue} from '../cues/cue';
import {listMatchIndexes, type MatchIndex, type MatchSetup} from './matchSetup';
import {createMatchState, type MatchState} from './matchState';

export type DeckPhase = 'countdown' | 'live' | 'pointBreak' | 'halftime' | 'ended';

/** A deck is the matches that share one field: one match, or two that alternate points in split deck. */
export interface DeckState {
  /** The instant that this state describes. */
  elapsedMs: number;
  matches: readonly MatchState[];
  /** The match that is live or has the next horn. */
  activeIndex: MatchIndex;
  /** The match that played the last point. */
  lastPlayedMatchIndex: MatchIndex;
  /** Null while a point is live. */
  timeToHornMs: number | null;
  isPaused: boolean;
  /** Whether a timeout has delayed the next horn. */
  hasTimeout: boolean;
  lastHornMs: number;
  /** The number of clocks that have run out so far, breaks included. */
  expiryCount: number;
  /** The cue of the latest phase change. */
  phaseCue: Cue | null;
}

export function createDeckState(setup: MatchSetup): DeckState {
  return {
    elapsedMs: 0,
    matches: listMatchIndexes(setup).map(() => createMatchState(setup)),
    activeIndex: 0,
    lastPlayedMatchIndex: 0,
    timeToHornMs: COUNTDOWN_MS,
    isPaused: false,
    hasTimeout: false,
    lastHornMs: 0,
    expiryCount: 0,
    phaseCue: null,
  };
}

export function getMatch(deck: DeckState, matchIndex = deck.activeIndex): MatchState {
  const match = deck.matches[matchIndex];
  if (!match) throw new RangeError(`matchIndex must be below ${deck.matches.length}, got ${matchIndex}`);
  return match;
}

export function getOtherIndex(matchIndex: MatchIndex): MatchIndex {
  return matchIndex === 0 ? 1 : 0;
}

export function updateMatch(
  deck: DeckState,
  matchIndex: MatchIndex,
  getNextMatch: (match: MatchState) => MatchState,
): DeckState {
  return {
    ...deck,
    matches: deck.matches.map((match, index) => (index === matchIndex ? getNextMatch(match) : match)),
  };
}

export function isBeforeFirstHorn(deck: DeckState): boolean {
  return deck.lastHornMs === 0;
}

export function isDeckEnded(deck: DeckState): boolean {
  return deck.matches.every(match => match.result !== null);
}

/** A pause does not change the phase. */
export function getPhase(deck: DeckState): DeckPhase {
  if (isDeckEnded(deck)) return 'ended';
  if (deck.timeToHornMs === null) return 'live';
  return deck.timeToHornMs <= COUNTDOWN_MS ? 'countdown' : getMatch(deck).lastBreak.kind;
}
