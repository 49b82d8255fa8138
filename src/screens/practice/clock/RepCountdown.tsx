import {observer} from 'mobx-react-lite';

import {BoardCountdown} from '../../../components/BoardCountdown';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {getCountdownSeconds} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {MuteButton} from '../../common/MuteButton';
import {PauseToggle} from '../../common/PauseToggle';
import {useComputed} from '../../common/useComputed';
import {useAppNavigation} from '../../routes';
import {CancelButton} from './RepControls';

export const RepCountdown = observer(function RepCountdown({title}: {title: string}) {
  const {practiceStore} = useServices();
  const navigation = useAppNavigation();
  return (
    <BoardCountdown
      remainingSeconds={useComputed(() => getCountdownSeconds(practiceStore.state.timeToHornMs))}
      header={
        <ScreenHeader
          title={title}
          color="onFill"
          onBack={navigation.goBack}
          actions={<MuteButton color="onFill" />}
        />
      }
    >
      <Row align="stretch">
        <PauseToggle
          isPaused={false}
          fill="onFill"
          color="board"
          onToggle={() => practiceStore.togglePause()}
          style={layoutStyles.fill}
        />
        <CancelButton fill="accentControl" />
      </Row>
    </BoardCountdown>
  );
});
