import {endOfDay} from 'date-fns/endOfDay';
import {useEffect, useState} from 'react';

import {type LocalDate, toLocalDate} from '../../domain/time/localDate';
import type {CancelTimeout} from '../../platform/Clock';
import {useServices} from '../../services/ServicesContext';

/** Returns the local date, and updates it at midnight and on return from the background. */
export function useToday(): LocalDate {
  const {clock, appLifecycle} = useServices();
  const [today, setToday] = useState(() => toLocalDate(clock.getWallTimeMs()));

  useEffect(() => {
    let cancelTimeout: CancelTimeout | undefined;

    function updateToday(): void {
      const nowMs = clock.getWallTimeMs();
      setToday(toLocalDate(nowMs));
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(updateToday, endOfDay(nowMs).getTime() + 1 - nowMs);
    }

    updateToday();
    const removeListener = appLifecycle.addListener(updateToday);
    return () => {
      removeListener();
      cancelTimeout?.();
    };
  }, [clock, appLifecycle]);

  return today;
}
