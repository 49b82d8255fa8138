import type {ReactElement} from 'react';
import {combineLatest, first} from 'rxjs';

import {getLayoutDraftId} from '../../../database/scouting/EventRepository';
import {reviseRecord} from '../../../domain/reviseRecord';
import {listReferencedItemIds} from '../../../domain/scouting/itemReferences';
import {useServices} from '../../../services/ServicesContext';
import {PendingScreen} from '../../common/PendingScreen';
import {useQuery} from '../../common/useQuery';
import {FieldEditor} from '../../fields/editor/FieldEditor';
import type {ScreenProps} from '../../routes';

/** Corrects an event's own layout. An item that a saved or unsaved mark refers to cannot be deleted. */
export function EventLayoutScreen({route}: ScreenProps<'EventLayout'>): ReactElement {
  const {eventId, initialTool} = route.params;
  const {eventRepository, pointDraftRepository, clock} = useServices();
  const query = useQuery(
    () =>
      combineLatest([
        eventRepository.observeEventData(eventId).pipe(first(data => data !== null)),
        pointDraftRepository.observeDrafts().pipe(first()),
      ]),
    [eventRepository, pointDraftRepository, eventId],
  );
  if (query.status !== 'ready') return <PendingScreen title="Field Editor" query={query} />;

  const [{event, points}, drafts] = query.value;
  const draftEntries = drafts.filter(({game}) => game.eventId === eventId).map(draft => draft.entry);
  return (
    <FieldEditor
      draftId={getLayoutDraftId(eventId)}
      initialField={{name: event.name, layout: event.layout}}
      initialTool={initialTool}
      isNameEditable={false}
      lockedItemIds={new Set([...points, ...draftEntries].flatMap(listReferencedItemIds))}
      onSave={({layout}, deleteDraftOperation) =>
        eventRepository.saveEvent(reviseRecord(event, {layout}, clock.getWallTimeMs()), [
          deleteDraftOperation,
        ])
      }
    />
  );
}
