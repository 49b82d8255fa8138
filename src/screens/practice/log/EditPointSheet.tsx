import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import type {PointEntry, PracticePoint} from '../../../domain/practice/practicePoint';
import {reviseRecord} from '../../../domain/reviseRecord';
import {formatDuration} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {useSheetDiscardGuard} from '../../common/useSheetDiscardGuard';
import {usePointDeletion} from '../usePointDeletion';
import {PointSheet} from './PointSheet';

export function EditPointSheet({point, onClose}: {point: PracticePoint; onClose: () => void}): ReactElement {
  const {practiceRepository, clock, tapGuard} = useServices();
  const {setEdited, requestClose} = useSheetDiscardGuard(onClose);
  const deletePoint = tapGuard.guardHandler(usePointDeletion(onClose));

  async function savePoint(entry: PointEntry): Promise<void> {
    await practiceRepository.savePoint(reviseRecord(point, entry, clock.getWallTimeMs()));
    onClose();
  }

  return (
    <PointSheet
      title={`Edit point · ${formatDuration(point.durationMs)}`}
      initialDraft={point}
      secondaryButton={
        <Button label="Delete" icon="trash-can-outline" color="error" onPress={() => deletePoint(point)} />
      }
      onEdit={() => setEdited(true)}
      onSave={savePoint}
      onDismiss={tapGuard.guardHandler(requestClose)}
    />
  );
}
