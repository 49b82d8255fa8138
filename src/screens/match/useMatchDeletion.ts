import type {MatchRecord} from '../../domain/match/matchRecord';
import {useServices} from '../../services/ServicesContext';
import {useSave} from '../common/useSave';

/** Returns a function that deletes a stored match and offers "Undo". */
export function useMatchDeletion(): (record: MatchRecord) => Promise<void> {
  const {matchRepository, matchStore, noticeStore} = useServices();
  return useSave(async (record: MatchRecord) => {
    await matchRepository.deleteMatch(record.id);
    if (matchStore.findMatchIndex(record.id) !== null) matchStore.closeSummary();
    noticeStore.showNotice('Match deleted', () => matchRepository.saveMatch(record));
  });
}
