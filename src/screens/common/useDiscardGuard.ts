import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useServices} from '../../services/ServicesContext';
import {createDiscardRequest} from './createDiscardRequest';

interface Options {
  hasUnsavedChanges: boolean;
  message: string;
  onDiscard?: () => void;
}

/**
 * Asks before "Back", Android back or the iOS swipe discards unsaved work.
 * Returns a function that disables the guard, to call between a successful save and leaving the screen.
 */
export function useDiscardGuard({hasUnsavedChanges, message, onDiscard}: Options): () => void {
  const navigation = useNavigation();
  const {confirmationStore} = useServices();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (!isDisabledRef.current) {
      const isConfirmed = await confirmationStore.requestConfirmation(createDiscardRequest(message));
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
