import {useCallback, useEffect, useRef} from 'react';

import {useServices} from '../../services/ServicesContext';

/**
 * Wraps a write together with what follows it on success, such as closing a sheet.
 * A failure shows the save banner, whose "Retry" runs the latest `operation`, so it saves what is on screen by then.
 * The returned function is stable, and ignores a call that repeats one still in progress.
 */
export function useSave<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<void>,
): (...args: Arguments) => Promise<void> {
  const {saveStore} = useServices();
  const operationRef = useRef(operation);
  const isSavingRef = useRef(false);

  useEffect(() => {
    operationRef.current = operation;
  });
  useEffect(() => () => saveStore.clearFailure(operationRef), [saveStore]);

  return useCallback(
    async (...args) => {
      if (isSavingRef.current) return;
      await saveStore.attemptSave(operationRef, async () => {
        isSavingRef.current = true;
        try {
          await operationRef.current(...args);
        } finally {
          isSavingRef.current = false;
        }
      });
    },
    [saveStore],
  );
}
