import type {PracticePoint} from '../../domain/practice/practicePoint';
import {useServices} from '../../services/ServicesContext';
import {useSave} from '../common/useSave';

/** Returns a function that deletes a stored point and offers "Undo". */
export function usePointDeletion(onDeleted?: () => void): (point: PracticePoint) => Promise<void> {
  const {practiceRepository, noticeStore} = useServices();
  return useSave(async (point: PracticePoint) => {
    await practiceRepository.deletePoint(point.id);
    noticeStore.showNotice('Point deleted', () => practiceRepository.savePoint(point));
    onDeleted?.();
  });
}
