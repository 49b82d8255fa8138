import {useRef} from 'react';

import {useServices} from '../../services/ServicesContext';
import {createDiscardRequest} from './createDiscardRequest';

interface SheetDiscardGuard {
  /** The form inside the sheet reports whether it holds typed text. */
  setEdited: (isEdited: boolean) => void;
  /** Calls `onClose`, after a confirmation if the form is edited. */
  requestClose: () => Promise<void>;
}

export function useSheetDiscardGuard(onClose: () => void): SheetDiscardGuard {
  const {confirmationStore} = useServices();
  const isEditedRef = useRef(false);
  return {
    setEdited(isEdited) {
      isEditedRef.current = isEdited;
    },
    async requestClose() {
      const canClose =
        !isEditedRef.current ||
        (await confirmationStore.requestConfirmation(createDiscardRequest('What you typed will be lost.')));
      if (canClose) onClose();
    },
  };
}
