import {useState} from 'react';

import {useServices} from '../../../services/ServicesContext';

interface DraftGuard {
  markEdited: () => void;
  /** Returns a tap handler that calls `discardDraft`, after a confirmation if the draft has been edited. */
  guardDiscard: (discardDraft: () => void) => () => void;
}

export function useDraftGuard(): DraftGuard {
  const {confirmationStore, tapGuard} = useServices();
  const [isEdited, setIsEdited] = useState(false);

  function confirmDiscard(): Promise<boolean> {
    return confirmationStore.requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered for this point has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  return {
    markEdited: () => setIsEdited(true),
    guardDiscard: discardDraft =>
      tapGuard.guardHandler(async () => {
        if (!isEdited || (await confirmDiscard())) discardDraft();
      }),
  };
}
