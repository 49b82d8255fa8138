import {advanceDeck} from './advanceDeck';
import {type DeckState, getPhase, isDeckEnded} from './deckState';
import type {MatchCommand} from './matchCommands';
import {buildMatchTimeline, computeDeckState, getCheckpoint, type MatchTimeline} from './matchTimeline';

/** Returns the latest command since the latest horn other than Pause and Resume, unless a clock has ended the deck since. */
export function findUndoableCommand(timeline: MatchTimeline, deck: DeckState): MatchCommand | null {
  const index = timeline.commands.findLastIndex(({type}) => type !== 'pause' && type !== 'resume');
  const command = timeline.commands[index];
  if (!command || command.elapsedMs < deck.lastHornMs) return null;
  return isDeckEnded(deck) && !isDeckEnded(getCheckpoint(timeline, index + 1)) ? null : command;
}

/** Returns the commands without the undoable one. The command that ended the deck becomes a pause instead. */
export function undoCommand(timeline: MatchTimeline, deck: DeckState): readonly MatchCommand[] {
  const {setup, commands} = timeline;
  const command = findUndoableCommand(timeline, deck);
  if (!command) return commands;

  const index = commands.lastIndexOf(command);
  const earlierCommands = commands.slice(0, index);
  const deckBefore = advanceDeck(setup, getCheckpoint(timeline, index), command.elapsedMs);
  const deckAfter = getCheckpoint(timeline, index + 1);
  if (isDeckEnded(deckAfter) && !isDeckEnded(deckBefore))
    return [...earlierCommands, {type: 'pause', elapsedMs: command.elapsedMs}];
  // A later Resume was given in the phase that Undo removes, so it must not end the earlier pause.
  if (deckBefore.isPaused && getPhase(deckAfter) !== getPhase(deckBefore)) return earlierCommands;
  return [...earlierCommands, ...commands.slice(index + 1)];
}

export function wouldUndoExpireClock(timeline: MatchTimeline, deck: DeckState): boolean {
  const undoneTimeline = buildMatchTimeline(timeline.setup, undoCommand(timeline, deck));
  return computeDeckState(undoneTimeline, deck.elapsedMs).expiryCount > deck.expiryCount;
}
