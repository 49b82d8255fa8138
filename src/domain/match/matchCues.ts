import {BEEP_LEAD_TIMES_MS, type Cue, selectCues} from '../cues/cue';
import {MINUTE_MS, SECOND_MS} from '../time/duration';
import {advanceDeck, getNextExpiryMs} from './advanceDeck';
import {type DeckState, getMatch, isDeckEnded} from './deckState';
import type {MatchRules} from './matchSetup';
import {countCommandsUntil, type MatchTimeline} from './matchTimeline';

const WARNING_LEAD_TIMES_MS = [60, 30, 20, 10].map(seconds => seconds * SECOND_MS);

/** The warnings and beeps that the running clock would reach if nothing stopped it. */
function listClockCues(deck: DeckState): Cue[] {
  if (deck.isPaused || isDeckEnded(deck)) return [];
  if (deck.timeToHornMs === null)
    return [{sound: 'warning', elapsedMs: deck.elapsedMs + getMatch(deck).gameRemainingMs - MINUTE_MS}];
  const hornMs = deck.elapsedMs + deck.timeToHornMs;
  return [
    ...WARNING_LEAD_TIMES_MS.map((leadMs): Cue => ({sound: 'warning', elapsedMs: hornMs - leadMs})),
    ...BEEP_LEAD_TIMES_MS.map((leadMs): Cue => ({sound: 'beep', elapsedMs: hornMs - leadMs})),
  ];
}

/** The cues from the deck's instant to `endMs` inclusive, given no command between them. */
function listCuesUntil(rules: MatchRules, deck: DeckState, endMs: number): Cue[] {
  const expiryMs = getNextExpiryMs(rules, deck);
  return [
    ...(deck.phaseCue ? [deck.phaseCue] : []),
    ...listClockCues(deck).filter(
      cue => cue.elapsedMs > deck.elapsedMs && cue.elapsedMs <= Math.min(expiryMs, endMs),
    ),
    ...(expiryMs <= endMs ? listCuesUntil(rules, advanceDeck(rules, deck, expiryMs), endMs) : []),
  ];
}

/** Returns the cues in [fromMs, toMs), in time order. */
export function listMatchCues(timeline: MatchTimeline, fromMs: number, toMs: number): Cue[] {
  const checkpoints = timeline.checkpoints.slice(countCommandsUntil(timeline, fromMs - 1));
  const cues = checkpoints.flatMap((deck, index) =>
    listCuesUntil(timeline.setup, deck, checkpoints[index + 1]?.elapsedMs ?? toMs),
  );
  return selectCues(cues, fromMs, toMs);
}
