import type {ReactElement} from 'react';

import {useServices} from '../../../services/ServicesContext';
import {HistoryScreen} from '../../common/HistoryScreen';
import {useQuery} from '../../common/useQuery';
import {DrillHistoryList} from './DrillHistoryList';

export function DrillHistoryScreen(): ReactElement {
  const {drillSessionRepository} = useServices();
  return (
    <HistoryScreen
      title="Drill History"
      query={useQuery(() => drillSessionRepository.observeAllSessions(), [drillSessionRepository])}
      emptyState={{
        icon: 'chart-bar',
        title: 'No sessions yet',
        message: 'Save a drill when it ends, and your training time adds up here week by week.',
        actionLabel: 'Pick a drill',
      }}
    >
      {sessions => <DrillHistoryList sessions={sessions} />}
    </HistoryScreen>
  );
}
