import {type ReactElement, useState} from 'react';

import {MenuRow} from '../../../components/MenuRow';
import {MenuSheet} from '../../../components/MenuSheet';
import {reviseRecord} from '../../../domain/reviseRecord';
import type {ScoutingEvent} from '../../../domain/scouting/scoutingEvent';
import type {LocalDate} from '../../../domain/time/localDate';
import {useServices} from '../../../services/ServicesContext';
import {useFileExport} from '../../backup/useFileExport';
import {DeleteRow} from '../../common/DeleteRow';
import {NameSheet} from '../../common/NameSheet';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';
import {DateSheet} from '../events/DateSheet';
import type {EventSheetProps} from './EventSheetProps';

export function EventMenu({overview: {event, teams, games, points}, onClose}: EventSheetProps): ReactElement {
  const {eventRepository, clock} = useServices();
  const navigation = useAppNavigation();
  const {exportFile, isExporting} = useFileExport();
  const [editedProperty, setEditedProperty] = useState<'name' | 'date' | null>(null);

  const saveChanges = (changes: Partial<ScoutingEvent>): Promise<void> =>
    eventRepository.saveEvent(reviseRecord(event, changes, clock.getWallTimeMs()));
  const saveDate = useSave((date: LocalDate) => saveChanges({date}).then(onClose));

  function openLayout(): void {
    onClose();
    navigation.navigate('EventLayout', {eventId: event.id});
  }

  if (editedProperty === 'name') {
    return (
      <NameSheet
        title="Rename event"
        initialName={event.name}
        onSubmit={name => saveChanges({name})}
        onClose={onClose}
      />
    );
  }
  if (editedProperty === 'date') return <DateSheet date={event.date} onSelect={saveDate} onClose={onClose} />;
  return (
    <MenuSheet title={event.name} onClose={onClose}>
      <MenuRow
        label="Edit layout"
        description="Changes this event only"
        icon="vector-square-edit"
        onPress={openLayout}
      />
      <MenuRow
        label="Rename"
        icon="pencil-outline"
        trailing={null}
        onPress={() => setEditedProperty('name')}
      />
      <MenuRow
        label="Change date"
        icon="calendar-blank-outline"
        trailing={null}
        onPress={() => setEditedProperty('date')}
      />
      <MenuRow
        label="Share event file"
        description="For a teammate who has this app"
        icon="share-variant-outline"
        trailing={null}
        disabled={isExporting}
        onPress={() => exportFile({kind: 'event', id: event.id}).then(onClose)}
      />
      <DeleteRow
        label="Delete event"
        recordName={event.name}
        cascadeCounts={{team: teams.length, game: games.length, 'scouted point': points.length}}
        note="Its copy of the layout goes with it."
        onDelete={() => eventRepository.deleteEvent(event.id).then(() => navigation.goBack())}
      />
    </MenuSheet>
  );
}
