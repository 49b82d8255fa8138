import {observer} from 'mobx-react-lite';

import {ScreenHeader} from '../../../components/ScreenHeader';
import {TrainingClockLayout} from '../../../components/TrainingClockLayout';
import {formatIntervals} from '../../../domain/drill/drillPreset';
import {useServices} from '../../../services/ServicesContext';
import {MuteButton} from '../../common/MuteButton';
import {useAppNavigation} from '../../routes';
import {getDrillColor} from '../phaseStyles';
import {DrillControls} from './DrillControls';
import {DrillSummary} from './DrillSummary';
import {MetronomeCard} from './MetronomeCard';
import {PhaseRing} from './PhaseRing';
import {RoundProgress} from './RoundProgress';
import {useDrillValue} from './useDrillValue';

export const DrillRunnerScreen = observer(function DrillRunnerScreen() {
  const {status, preset} = useServices().drillStore;
  const navigation = useAppNavigation();
  const color = useDrillValue(getDrillColor);
  if (status === 'idle') return null;

  const header = (
    <ScreenHeader
      title={preset.name}
      subtitle={formatIntervals(preset)}
      onBack={navigation.goBack}
      actions={<MuteButton />}
    />
  );
  if (status === 'ended') return <DrillSummary header={header} />;

  return (
    <TrainingClockLayout
      color={color}
      header={header}
      clock={<PhaseRing />}
      details={
        <>
          <RoundProgress />
          {preset.bpm !== null && <MetronomeCard bpm={preset.bpm} />}
        </>
      }
      controls={<DrillControls />}
    />
  );
});
