import {useServices} from '../../../services/ServicesContext';
import type {ScoutBoardStore} from '../../../stores/scouting/ScoutBoardStore';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';

export type StepAfterSave = 'leave' | 'nextPoint';

/** Returns the board's save action, and asks before unsaved changes are discarded. Call it in an observer. */
export function useBoardSave(board: ScoutBoardStore): (nextStep: StepAfterSave) => void {
  const {noticeStore} = useServices();
  const navigation = useAppNavigation();
  const {team, game, pointNumber} = board.data;
  const disableGuard = useDiscardGuard({
    hasUnsavedChanges: board.hasUnsavedChanges,
    message: `Point ${pointNumber} has changes that are not saved.`,
    onDiscard: () => board.discardDraft(),
  });

  return useSave(async (nextStep: StepAfterSave) => {
    // The second tap of a double tap finds the next point, which has nothing to save.
    if (board.isJustSaved) {
      if (nextStep === 'leave') navigation.goBack();
      return;
    }

    const isSaved = await board.savePoint();
    if (!isSaved) return;
    if (nextStep === 'nextPoint') return board.openNextPoint(game.id);
    noticeStore.showNotice(`Point ${pointNumber} saved for ${team.name}`);
    disableGuard();
    navigation.goBack();
  });
}
