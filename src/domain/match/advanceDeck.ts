import {type DeckState, getMatch, isDeckEnded, updateMatch} from './deckState';
import {endPoint, startPlay} from './deckTransitions';
import type {MatchRules} from './matchSetup';
import {getTimeToHalftimeMs, runGameClock} from './matchState';

/** A tied match that is left running would add one-on-one points forever, so it pauses after this many. */
const MAX_UNATTENDED_ONE_ON_ONES = 10;

/** Returns the elapsed time at which the running clock expires, or Infinity if no clock runs. */
export function getNextExpiryMs(rules: MatchRules, deck: DeckState): number {
  if (deck.isPaused || isDeckEnded(deck)) return Infinity;
  const match = getMatch(deck);
  return deck.elapsedMs + (deck.timeToHornMs ?? getTimeToHalftimeMs(rules, match) ?? match.gameRemainingMs);
}

/** `elapsedMs` must not lie beyond the next expiry. */
function runClocks(deck: DeckState, elapsedMs: number): DeckState {
  const durationMs = elapsedMs - deck.elapsedMs;
  if (deck.isPaused || isDeckEnded(deck)) return {...deck, elapsedMs};
  if (deck.timeToHornMs !== null) return {...deck, elapsedMs, timeToHornMs: deck.timeToHornMs - durationMs};
  return updateMatch({...deck, elapsedMs}, deck.activeIndex, match => runGameClock(match, durationMs));
}

function expireClock(rules: MatchRules, deck: DeckState): DeckState {
  if (deck.timeToHornMs !== null) return startPlay(deck);
  const nextDeck = endPoint(rules, deck, null);
  const oneOnOneCount = getMatch(nextDeck, deck.activeIndex).points.filter(
    point => point.period === 'oneOnOne',
  ).length;
  return {...nextDeck, isPaused: oneOnOneCount >= MAX_UNATTENDED_ONE_ON_ONES};
}

/** Returns the state at `elapsedMs`, given no command before then. Each phase changes at its exact instant. */
export function advanceDeck(rules: MatchRules, deck: DeckState, elapsedMs: number): DeckState {
  let currentDeck = deck;
  while (getNextExpiryMs(rules, currentDeck) <= elapsedMs) {
    const expiredDeck = runClocks(currentDeck, getNextExpiryMs(rules, currentDeck));
    currentDeck = expireClock(rules, {...expiredDeck, expiryCount: expiredDeck.expiryCount + 1});
  }
  return runClocks(currentDeck, elapsedMs);
}
