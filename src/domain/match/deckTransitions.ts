import {COUNTDOWN_MS, type CueSound} from '../cues/cue';
import {type DeckState, getMatch, getOtherIndex, isDeckEnded, updateMatch} from './deckState';
import type {EndReason, TeamSide} from './matchRecord';
import {findEndReason} from './matchResult';
import type {MatchIndex, MatchRules} from './matchSetup';
import {prepareNextPoint, recordPoint, startPoint} from './matchState';

export function setPhaseCue(deck: DeckState, sound: CueSound): DeckState {
  return {...deck, phaseCue: {sound, elapsedMs: deck.elapsedMs}};
}

export function startPlay(deck: DeckState): DeckState {
  const liveDeck = {...deck, timeToHornMs: null, hasTimeout: false, lastHornMs: deck.elapsedMs};
  return setPhaseCue(updateMatch(liveDeck, deck.activeIndex, startPoint), 'startHorn');
}

/**
 * Gives the next horn to the other match if it is unfinished, and otherwise to the active one.
 * The horn waits for that match's own break and, when the other match has just left the field, for the changeover.
 */
function scheduleNextHorn({config}: MatchRules, deck: DeckState): DeckState {
  const otherIndex = getOtherIndex(deck.activeIndex);
  const isChangeover = deck.matches[otherIndex]?.result === null;
  const activeIndex = isChangeover ? otherIndex : deck.activeIndex;
  const changeoverMs = isChangeover && deck.timeToHornMs === null ? config.changeoverMs : 0;
  const remainingBreakMs = getMatch(deck, activeIndex).lastBreak.endMs - deck.elapsedMs;
  return {...deck, activeIndex, timeToHornMs: Math.max(COUNTDOWN_MS, changeoverMs, remainingBreakMs)};
}

export function finishMatch(
  rules: MatchRules,
  deck: DeckState,
  matchIndex: MatchIndex,
  reason: EndReason,
): DeckState {
  const result = {reason, endMs: deck.elapsedMs};
  const nextDeck = setPhaseCue(
    updateMatch(deck, matchIndex, match => ({...match, result})),
    'matchEnd',
  );
  return matchIndex === deck.activeIndex ? scheduleNextHorn(rules, nextDeck) : nextDeck;
}

/** The break counts from the end of the last point. If it is already over, the deck waits paused before a countdown. */
function reopenMatch(rules: MatchRules, deck: DeckState, matchIndex: MatchIndex): DeckState {
  const reopenedDeck = updateMatch(deck, matchIndex, match => ({...match, result: null}));
  if (!isDeckEnded(deck)) return reopenedDeck;
  const nextDeck = scheduleNextHorn(rules, {
    ...reopenedDeck,
    activeIndex: matchIndex,
    lastPlayedMatchIndex: matchIndex,
  });
  return {...nextDeck, isPaused: deck.isPaused || nextDeck.timeToHornMs === COUNTDOWN_MS};
}

/** Ends, continues or reopens a match, according to its current score and clock. */
export function updateResult(rules: MatchRules, deck: DeckState, matchIndex: MatchIndex): DeckState {
  const match = getMatch(deck, matchIndex);
  const {result} = match;
  const reason = findEndReason(rules, match);
  if (result === null) return reason === null ? deck : finishMatch(rules, deck, matchIndex, reason);
  if (reason === null) return reopenMatch(rules, deck, matchIndex);
  return updateMatch(deck, matchIndex, () => ({...match, result: {...result, reason}}));
}

/** Records the live point and starts the break, which also ends a pause. */
export function endPoint(rules: MatchRules, deck: DeckState, winner: TeamSide | null): DeckState {
  const {activeIndex, elapsedMs} = deck;
  const scoredDeck = updateMatch(deck, activeIndex, match =>
    prepareNextPoint(rules, recordPoint(match, winner), elapsedMs),
  );
  const breakDeck = scheduleNextHorn(rules, {
    ...scoredDeck,
    isPaused: false,
    lastPlayedMatchIndex: activeIndex,
  });
  return updateResult(rules, setPhaseCue(breakDeck, 'pointEnd'), activeIndex);
}
