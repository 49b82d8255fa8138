import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useDeferredValue, useState} from 'react';

import {FormCard} from '../../../components/FormCard';
import {HistoryLink} from '../../../components/HistoryLink';
import {NumberField} from '../../../components/NumberField';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {TrainingClockLayout} from '../../../components/TrainingClockLayout';
import type {PracticePoint} from '../../../domain/practice/practicePoint';
import {TIME_LIMIT_RANGE_MS} from '../../../domain/practice/practiceRep';
import {useServices} from '../../../services/ServicesContext';
import {MuteButton} from '../../common/MuteButton';
import {useComputed} from '../../common/useComputed';
import {useQuery} from '../../common/useQuery';
import {useToday} from '../../common/useToday';
import {useAppNavigation} from '../../routes';
import {EditPointSheet} from '../log/EditPointSheet';
import {LogRepSheet} from '../log/LogRepSheet';
import {getRepStyle, RepClock} from './RepClock';
import {RepControls} from './RepControls';
import {RepCountdown} from './RepCountdown';
import {TodayReps} from './TodayReps';
import {type TimeLimitField, useTimeLimit} from './useTimeLimit';

const TIME_LIMIT_STEP_MS = 30_000;

export const PracticeClockScreen = observer(function PracticeClockScreen() {
  const {practiceStore, practiceRepository, tapGuard} = useServices();
  const isFocused = useIsFocused();
  const today = useToday();
  const todayQuery = useQuery(
    () => practiceRepository.observePointsOfDate(today),
    [practiceRepository, today],
  );
  const timeLimit = useTimeLimit();
  const color = useComputed(() => getRepStyle(practiceStore.state).color);
  const [isLogSheetClosed, setIsLogSheetClosed] = useState(false);
  const [editedPoint, setEditedPoint] = useState<PracticePoint | null>(null);

  const {phase, isPaused} = practiceStore;
  const title = phase !== 'idle' && todayQuery.value ? `Rep ${todayQuery.value.length + 1}` : 'Practice';
  // The clock stops on screen first, and the sheet follows in a later render.
  const deferredPhase = useDeferredValue(phase);
  // The time limit can end the rep while another screen or the edit sheet is in front.
  const isLogSheetOpen =
    phase === 'ended' && deferredPhase === 'ended' && !isLogSheetClosed && isFocused && !editedPoint;
  if (phase === 'countdown' && !isPaused) return <RepCountdown title={title} />;

  return (
    <>
      <TrainingClockLayout
        color={color}
        header={<PracticeHeader title={title} />}
        clock={<RepClock />}
        details={
          <>
            <TodayReps query={todayQuery} onPointPress={tapGuard.guardHandler(setEditedPoint)} />
            {phase === 'idle' && <TimeLimitCard {...timeLimit} />}
          </>
        }
        controls={<RepControls timeLimit={timeLimit} onLogPress={() => setIsLogSheetClosed(false)} />}
      />
      {editedPoint && <EditPointSheet point={editedPoint} onClose={() => setEditedPoint(null)} />}
      {isLogSheetOpen && <LogRepSheet onClose={() => setIsLogSheetClosed(true)} />}
    </>
  );
});

function PracticeHeader({title}: {title: string}): ReactElement {
  const navigation = useAppNavigation();
  const actions = (
    <>
      <MuteButton />
      <HistoryLink onPress={() => navigation.navigate('PracticeHistory')} />
    </>
  );
  return <ScreenHeader title={title} onBack={navigation.goBack} actions={actions} />;
}

function TimeLimitCard(field: TimeLimitField): ReactElement {
  return (
    <FormCard>
      <NumberField
        label="Time limit"
        kind="duration"
        canBeOff
        range={TIME_LIMIT_RANGE_MS}
        step={TIME_LIMIT_STEP_MS}
        {...field}
      />
    </FormCard>
  );
}
