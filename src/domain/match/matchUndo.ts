import {advanceDeck} from './advanceDeck';
import {type DeckState, isDeckEnded} from './deckState';
import type {MatchCommand} from './matchCommands';
import {buildMatchTimeline, computeDeckState, getCheckpoint, type MatchTimeline} from './matchTimeline';

function isEndedAfterCommand(timeline: MatchTimeline, command: MatchCommand): boolean {
  return isDeckEnded(getCheckpoint(timeline, timeline.commands.lastIndexOf(command) + 1));
}

function isEndedBeforeCommand(timeline: MatchTimeline, command: MatchCommand): boolean {
  const checkpoint = getCheckpoint(timeline, timeline.commands.lastIndexOf(command));
  return isDeckEnded(advanceDeck(timeline.setup, checkpoint, command.elapsedMs));
}

/** Returns the latest command since the latest horn other than Pause and Resume, unless a clock has ended the deck since. */
export function findUndoableCommand(timeline: MatchTimeline, deck: DeckState): MatchCommand | null {
  const command = timeline.commands.findLast(({type}) => type !== 'pause' && type !== 'resume');
  if (!command || command.elapsedMs < deck.lastHornMs) return null;
  return isDeckEnded(deck) && !isEndedAfterCommand(timeline, command) ? null : command;
}

/** Returns the commands without the undoable one. The command that ended the deck becomes a pause instead. */
export function undoCommand(timeline: MatchTimeline, deck: DeckState): readonly MatchCommand[] {
  const command = findUndoableCommand(timeline, deck);
  if (!command) return timeline.commands;
  const hasEndedDeck = isEndedAfterCommand(timeline, command) && !isEndedBeforeCommand(timeline, command);
  const replacement: MatchCommand[] = hasEndedDeck ? [{type: 'pause', elapsedMs: command.elapsedMs}] : [];
  return timeline.commands.flatMap(other => (other === command ? replacement : [other]));
}

export function wouldUndoExpireClock(timeline: MatchTimeline, deck: DeckState): boolean {
  const undoneTimeline = buildMatchTimeline(timeline.setup, undoCommand(timeline, deck));
  return computeDeckState(undoneTimeline, deck.elapsedMs).expiryCount > deck.expiryCount;
}
