import type {ReactElement} from 'react';
import {v4 as createUuid} from 'uuid';

import {validateTeamName} from '../../../domain/scouting/eventEdits';
import {useServices} from '../../../services/ServicesContext';
import {NameSheet} from '../../common/NameSheet';
import type {EventSheetProps} from './EventSheetProps';

export function AddTeamSheet({overview: {event, teams}, onClose}: EventSheetProps): ReactElement {
  const {eventRepository, noticeStore, clock} = useServices();

  async function addTeam(name: string): Promise<void> {
    await eventRepository.saveTeam({
      id: createUuid(),
      eventId: event.id,
      name,
      updatedAt: clock.getWallTimeMs(),
    });
    noticeStore.showNotice(`${name} added`);
  }

  return (
    <NameSheet
      title="Add team"
      initialName=""
      validateName={name => validateTeamName(name, teams)}
      onSubmit={addTeam}
      onClose={onClose}
    />
  );
}
