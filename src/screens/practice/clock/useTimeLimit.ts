import {useState} from 'react';

import {validateTimeLimit} from '../../../domain/practice/practiceRep';
import {useServices} from '../../../services/ServicesContext';
import {useQuery} from '../../common/useQuery';

export interface TimeLimitField {
  /** In milliseconds; null is "Off". */
  value: number | null;
  error?: string;
  onChange: (timeLimitMs: number | null) => void;
}

/** Returns the time limit of the next rep. Each valid value is stored for the next visit. */
export function useTimeLimit(): TimeLimitField {
  const {practiceRepository, saveStore} = useServices();
  const storedValue = useQuery(() => practiceRepository.observeTimeLimit(), [practiceRepository]).value;
  const [editedValue, setEditedValue] = useState<number | null>();
  const value = editedValue === undefined ? (storedValue ?? null) : editedValue;

  function changeTimeLimit(timeLimitMs: number | null): void {
    setEditedValue(timeLimitMs);
    if (validateTimeLimit(timeLimitMs)) return;
    // useSave would drop a stepper tap that arrives during the previous write.
    saveStore.attemptSave(practiceRepository, () => practiceRepository.saveTimeLimit(timeLimitMs));
  }

  return {value, error: validateTimeLimit(value), onChange: changeTimeLimit};
}
