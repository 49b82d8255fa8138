import {observer} from 'mobx-react-lite';

import {BarPlot} from '../../components/charts/BarPlot';
import {getWeekStart, listTrainingDays} from '../../domain/drill/drillStats';
import {useServices} from '../../services/ServicesContext';
import {useComputed} from '../common/useComputed';
import {useQuery} from '../common/useQuery';
import {useToday} from '../common/useToday';
import {HomeTile} from '../home/HomeTile';
import {useAppNavigation} from '../routes';

/** Bounds the rows that Home reads at launch. */
const CHART_SESSION_LIMIT = 100;

export const DrillsTile = observer(function DrillsTile() {
  const {drillStore, drillSessionRepository: repository} = useServices();
  const navigation = useAppNavigation();
  const today = useToday();
  const isPaused = useComputed(() => drillStore.state.isPaused);
  const sessions = useQuery(() => repository.observeLatestSessions(CHART_SESSION_LIMIT), [repository]).value;
  const weekCount = useQuery(
    () => repository.observeSessionCountSince(getWeekStart(today).getTime()),
    [repository, today],
  ).value;
  const dayTotalsMs = listTrainingDays(sessions ?? [], today).map(day => day.totalMs);

  function getTexts(): {figure?: string; caption: string} {
    if (drillStore.status === 'ended') return {figure: 'Drill done', caption: '· tap to save it'};
    if (drillStore.status === 'running') {
      return {figure: isPaused ? 'Drill paused' : 'Drill running', caption: '· tap to return'};
    }
    if (!sessions || weekCount === undefined) return {caption: ' '};
    if (sessions.length === 0) return {caption: 'Run your first drill'};
    return {figure: String(weekCount), caption: `${weekCount === 1 ? 'session' : 'sessions'} this week`};
  }

  function openDrills(): void {
    navigation.navigate('DrillPresets');
    if (drillStore.status !== 'idle') navigation.navigate('DrillRunner');
  }

  return (
    <HomeTile
      title="Drills"
      icon="metronome"
      chart={
        sessions?.length ? <BarPlot values={dayTotalsMs} domain={[0, Math.max(1, ...dayTotalsMs)]} /> : null
      }
      {...getTexts()}
      onPress={openDrills}
    />
  );
});
