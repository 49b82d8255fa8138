import type {DrillPreset} from '../../../domain/drill/drillPreset';
import {useServices} from '../../../services/ServicesContext';
import {useTimerStart} from '../../common/useTimerStart';
import {useAppNavigation} from '../../routes';

/** Returns a function that starts a drill and shows the runner. It asks before replacing an unsaved drill. */
export function useDrillStart(): (preset: DrillPreset) => void {
  const {drillStore, confirmationStore} = useServices();
  const navigation = useAppNavigation();
  const startTimer = useTimerStart();

  async function confirmAndStart(preset: DrillPreset): Promise<void> {
    if (drillStore.status === 'ended') {
      const isConfirmed = await confirmationStore.requestConfirmation({
        title: 'Your last drill is not saved',
        message: `Starting another drill discards your session of “${drillStore.preset.name}”.`,
        confirmLabel: 'Discard and start',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    startTimer(() => {
      drillStore.startDrill(preset);
      navigation.navigate('DrillRunner');
    });
  }

  return preset => {
    confirmAndStart(preset);
  };
}
