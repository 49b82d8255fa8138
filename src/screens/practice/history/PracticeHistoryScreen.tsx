import type {ReactElement} from 'react';

import {useServices} from '../../../services/ServicesContext';
import {HistoryScreen} from '../../common/HistoryScreen';
import {useQuery} from '../../common/useQuery';
import {PracticeHistoryList} from './PracticeHistoryList';

export function PracticeHistoryScreen(): ReactElement {
  const {practiceRepository} = useServices();
  return (
    <HistoryScreen
      title="Practice History"
      query={useQuery(() => practiceRepository.observeAllPoints(), [practiceRepository])}
      emptyState={{
        icon: 'chart-timeline-variant',
        title: 'No points yet',
        message: 'Log your reps to see your win % move and which breakouts work.',
        actionLabel: 'Time a rep',
      }}
    >
      {points => <PracticeHistoryList allPoints={points} />}
    </HistoryScreen>
  );
}
