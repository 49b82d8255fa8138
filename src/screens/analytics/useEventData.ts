import type {EventData} from '../../domain/scouting/eventData';
import {useServices} from '../../services/ServicesContext';
import {type QueryResult, useQuery} from '../common/useQuery';

/** Observes a whole event. The value is null if no event has `eventId`. */
export function useEventData(eventId: string): QueryResult<EventData | null> {
  const {eventRepository} = useServices();
  return useQuery(() => eventRepository.observeEventData(eventId), [eventRepository, eventId]);
}
