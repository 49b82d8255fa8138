import {observer} from 'mobx-react-lite';

import {Row} from '../../../components/Row';
import {ToolButton} from '../../../components/ToolButton';
import {useServices} from '../../../services/ServicesContext';
import {PauseToggle} from '../../common/PauseToggle';
import {useAppNavigation} from '../../routes';
import {useDrillValue} from './useDrillValue';

export const DrillControls = observer(function DrillControls() {
  const {drillStore, confirmationStore, tapGuard} = useServices();
  const navigation = useAppNavigation();
  const isPaused = useDrillValue(state => state.isPaused);

  async function endDrill(): Promise<void> {
    if (drillStore.state.phase === 'prep') {
      // Before the first round there is nothing to save.
      drillStore.discardDrill();
      navigation.goBack();
      return;
    }
    const isConfirmed = await confirmationStore.requestConfirmation({
      title: 'End this drill?',
      message: 'You can save the rounds that you have completed.',
      confirmLabel: 'End drill',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) drillStore.endDrill();
  }

  return (
    <Row align="stretch">
      <ToolButton label="End" icon="stop" onPress={tapGuard.guardHandler(endDrill)} />
      <PauseToggle isPaused={isPaused} onToggle={() => drillStore.togglePause()} />
      <ToolButton
        label="Skip"
        icon="skip-next"
        onPress={tapGuard.guardHandler(() => drillStore.skipPhase())}
      />
    </Row>
  );
});
