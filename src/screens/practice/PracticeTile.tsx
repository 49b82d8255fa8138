import {observer} from 'mobx-react-lite';

import {LinePlot} from '../../components/charts/LinePlot';
import {
  formatWinPercent,
  getWinShare,
  groupPointsByDay,
  listTrendDays,
} from '../../domain/practice/practiceStats';
import {formatCount} from '../../domain/text/numbers';
import {useServices} from '../../services/ServicesContext';
import {useQuery} from '../common/useQuery';
import {HomeTile} from '../home/HomeTile';
import {useAppNavigation} from '../routes';

/** Bounds the rows that Home reads at launch. It covers about ten practice days. */
const SPARKLINE_POINT_LIMIT = 200;

export const PracticeTile = observer(function PracticeTile() {
  const {practiceStore, practiceRepository} = useServices();
  const navigation = useAppNavigation();
  const counts = useQuery(() => practiceRepository.observeOutcomeCounts(), [practiceRepository]).value;
  const winShares = useWinShares();

  function getTexts(): {figure?: string; caption: string} {
    if (practiceStore.phase === 'ended') return {figure: 'Rep over', caption: '· tap to log it'};
    if (practiceStore.phase !== 'idle') {
      return {figure: practiceStore.isPaused ? 'Rep paused' : 'Rep running', caption: '· tap to return'};
    }
    if (!counts) return {caption: ' '};
    if (counts.pointCount === 0) return {caption: 'Time your first rep'};
    return {figure: formatWinPercent(counts), caption: `won · ${formatCount(counts.pointCount, 'point')}`};
  }

  return (
    <HomeTile
      title="Practice"
      icon="run-fast"
      chart={winShares.length > 1 ? <LinePlot values={winShares} domain={[0, 1]} isSparkline /> : null}
      {...getTexts()}
      onPress={() => navigation.navigate('PracticeClock')}
    />
  );
});

function useWinShares(): number[] {
  const {practiceRepository} = useServices();
  const query = useQuery(
    () => practiceRepository.observeLatestPoints(SPARKLINE_POINT_LIMIT),
    [practiceRepository],
  );
  return listTrendDays(groupPointsByDay(query.value ?? [])).map(day => getWinShare(day.stats));
}
