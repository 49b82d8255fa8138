import {COUNTDOWN_MS} from '../cues/cue';
import {MINUTE_MS} from '../time/duration';
import {type DeckState, getMatch, getPhase, updateMatch} from './deckState';
import {endPoint, finishMatch, setPhaseCue, updateResult} from './deckTransitions';
import {MODE_TRAITS} from './matchModes';
import type {TeamSide} from './matchRecord';
import {isContinuousPlay, type MatchIndex, type MatchRules} from './matchSetup';
import {
  adjustMatch,
  type Adjustment,
  changePointWinner,
  LAST_POINT_OFFSET,
  recordPoint,
  restorePointStart,
  startPoint,
} from './matchState';

const TIMEOUT_MS = MINUTE_MS;

/** An action without `matchIndex` applies to the active match. A null `team` is nobody. */
export type MatchAction =
  | {type: 'pause' | 'resume' | 'resumeWithCountdown' | 'resetPoint' | 'skipBreak'}
  | {type: 'scorePoint' | 'setFlag'; team: TeamSide | null}
  | {type: 'callTimeout'; team: TeamSide}
  /** `pointOffset` counts from the end of the log, and defaults to LAST_POINT_OFFSET. */
  | {type: 'changePoint'; matchIndex: MatchIndex; team: TeamSide | null; pointOffset?: number}
  | ({type: 'adjustMatch'; matchIndex: MatchIndex} & Adjustment)
  | {type: 'endMatch'; matchIndex: MatchIndex};

export type MatchCommand = MatchAction & {elapsedMs: number};

export function isActionAllowed(rules: MatchRules, deck: DeckState, action: MatchAction): boolean {
  const phase = getPhase(deck);
  const isBreak = phase === 'pointBreak' || phase === 'halftime';
  const match = getMatch(deck, 'matchIndex' in action ? action.matchIndex : deck.activeIndex);
  switch (action.type) {
    case 'pause':
      return phase !== 'ended' && !deck.isPaused;
    case 'resume':
      return phase !== 'ended' && deck.isPaused;
    case 'resumeWithCountdown':
      return phase === 'live' && deck.isPaused;
    case 'resetPoint':
      return phase === 'live';
    case 'scorePoint':
      return phase === 'live' && (action.team !== null || !isContinuousPlay(rules));
    case 'setFlag':
      return phase === 'live' && MODE_TRAITS[rules.mode].tracksFlag && action.team !== match.flagHolder;
    case 'skipBreak':
      return isBreak;
    case 'callTimeout':
      return isBreak && match.remainingTimeouts[action.team] > 0;
    case 'changePoint':
      return (
        match.points.length > 0 &&
        match.points.at(action.pointOffset ?? LAST_POINT_OFFSET)?.winner !== action.team
      );
    case 'adjustMatch':
    case 'endMatch':
      return match.result === null;
  }
}

function scorePoint(rules: MatchRules, deck: DeckState, team: TeamSide | null): DeckState {
  if (!isContinuousPlay(rules)) return endPoint(rules, deck, team);
  return updateMatch(deck, deck.activeIndex, match => startPoint(recordPoint(match, team)));
}

function callTimeout(deck: DeckState, team: TeamSide): DeckState {
  const delayedDeck = {...deck, hasTimeout: true, timeToHornMs: (deck.timeToHornMs ?? 0) + TIMEOUT_MS};
  return updateMatch(delayedDeck, deck.activeIndex, match => ({
    ...match,
    remainingTimeouts: {...match.remainingTimeouts, [team]: match.remainingTimeouts[team] - 1},
  }));
}

/** A point that has started is logged for nobody, so that "Change" on the summary can award it. */
function endMatchEarly(rules: MatchRules, deck: DeckState, matchIndex: MatchIndex): DeckState {
  const isPointStarted = matchIndex === deck.activeIndex && getMatch(deck).pointStart !== null;
  // Continuous play always ends with such a point, also after "Reset Point".
  if (!isPointStarted && !isContinuousPlay(rules)) return finishMatch(rules, deck, matchIndex, 'endedEarly');
  // A null `timeToHornMs` cancels the countdown of "Resume with countdown", so that the changeover applies.
  const liveDeck = {...deck, lastPlayedMatchIndex: matchIndex, timeToHornMs: null};
  const stoppedDeck = updateMatch(liveDeck, matchIndex, match => recordPoint(match, null));
  return finishMatch(rules, stoppedDeck, matchIndex, 'endedEarly');
}

/** Applies `action` at the deck's own instant. An action that is not allowed has no effect. */
export function applyAction(rules: MatchRules, deck: DeckState, action: MatchAction): DeckState {
  if (!isActionAllowed(rules, deck, action)) return deck;
  switch (action.type) {
    case 'pause':
      return {...deck, isPaused: true};
    case 'resume':
      return {...deck, isPaused: false};
    case 'resumeWithCountdown':
      return {...deck, isPaused: false, timeToHornMs: COUNTDOWN_MS};
    case 'resetPoint':
      return updateMatch(
        {...deck, isPaused: true, timeToHornMs: COUNTDOWN_MS},
        deck.activeIndex,
        restorePointStart,
      );
    case 'skipBreak':
      return setPhaseCue({...deck, isPaused: false, timeToHornMs: COUNTDOWN_MS}, 'warning');
    case 'scorePoint':
      return scorePoint(rules, deck, action.team);
    case 'setFlag':
      return updateMatch(deck, deck.activeIndex, match => ({...match, flagHolder: action.team}));
    case 'callTimeout':
      return callTimeout(deck, action.team);
    case 'changePoint': {
      const changedDeck = updateMatch(deck, action.matchIndex, match =>
        changePointWinner(match, action.team, action.pointOffset),
      );
      return updateResult(rules, changedDeck, action.matchIndex);
    }
    case 'adjustMatch': {
      const adjustedDeck = updateMatch(deck, action.matchIndex, match => adjustMatch(rules, match, action));
      return updateResult(rules, adjustedDeck, action.matchIndex);
    }
    case 'endMatch':
      return endMatchEarly(rules, deck, action.matchIndex);
  }
}
