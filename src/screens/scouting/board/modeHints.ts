import type {BoardMode} from '../../../domain/scouting/boardModes';
import {findFreeSlot} from '../../../domain/scouting/entryEdits';
import type {PointMarks} from '../../../domain/scouting/scoutPoint';

const MODE_HINTS: Record<BoardMode, string> = {
  position: 'Drag a player to move them.',
  lane: 'Drag from a player to a bunker or a gap.',
  runAndGun: 'Tap each player who shot on the run.',
  secondary: 'Drag a player to their second bunker.',
  elimination: 'Tap a player who is out, then the gap.',
};

export function getModeHint(mode: BoardMode, marks: PointMarks): string {
  const slot = findFreeSlot(marks);
  return mode === 'position' && slot !== null ? `Tap where player ${slot} broke to.` : MODE_HINTS[mode];
}

/** The hint of Position mode while the player in `selectedSlot` is selected. */
export function getSelectedPositionHint(marks: PointMarks, selectedSlot: number): string {
  const freeSlot = findFreeSlot(marks);
  if (freeSlot === null) return 'Drag, or tap a bunker, to move them.';
  const isLatestPlayer = selectedSlot === freeSlot - 1;
  return isLatestPlayer ? getModeHint('position', marks) : `Tap again to add player ${freeSlot} here.`;
}
