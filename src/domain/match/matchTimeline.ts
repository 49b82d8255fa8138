import {advanceDeck} from './advanceDeck';
import {createDeckState, type DeckState} from './deckState';
import {applyAction, type MatchCommand} from './matchCommands';
import type {MatchSetup} from './matchSetup';

/** A setup and its commands, with the state after each command, so that a tick replays none of them. */
export interface MatchTimeline {
  setup: MatchSetup;
  /** In time order. */
  commands: readonly MatchCommand[];
  /** `checkpoints[n]` is the state after the first n commands. */
  checkpoints: readonly DeckState[];
}

export function getCheckpoint({checkpoints}: MatchTimeline, commandCount: number): DeckState {
  const checkpoint = checkpoints[commandCount];
  if (!checkpoint)
    throw new RangeError(`commandCount must be below ${checkpoints.length}, got ${commandCount}`);
  return checkpoint;
}

export function buildMatchTimeline(setup: MatchSetup, commands: readonly MatchCommand[]): MatchTimeline {
  let deck = createDeckState(setup);
  const checkpoints = [deck];
  for (const command of commands) {
    deck = applyAction(setup, advanceDeck(setup, deck, command.elapsedMs), command);
    checkpoints.push(deck);
  }
  return {setup, commands, checkpoints};
}

/** Counts the commands given at or before `elapsedMs`. The search starts from the end, where a tick finds its answer. */
export function countCommandsUntil({commands}: MatchTimeline, elapsedMs: number): number {
  return commands.findLastIndex(command => command.elapsedMs <= elapsedMs) + 1;
}

export function computeDeckState(timeline: MatchTimeline, elapsedMs: number): DeckState {
  return advanceDeck(
    timeline.setup,
    getCheckpoint(timeline, countCommandsUntil(timeline, elapsedMs)),
    elapsedMs,
  );
}
