import {useCallback} from 'react';

import type {EventData} from '../../domain/scouting/eventData';
import {useServices} from '../../services/ServicesContext';
import {useFocusedQuery} from '../common/useFocusedQuery';
import type {QueryResult} from '../common/useQuery';

/** Observes a whole event while the screen is visible. The value is null if no event has `eventId`. */
export function useEventData(eventId: string): QueryResult<EventData | null> {
  const {eventRepository} = useServices();
  return useFocusedQuery(
    useCallback(() => eventRepository.observeEventData(eventId), [eventRepository, eventId]),
  );
}
