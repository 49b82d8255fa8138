import type {MatchSetup} from '../../domain/match/matchSetup';
import {useServices} from '../../services/ServicesContext';
import {useTimerStart} from '../common/useTimerStart';
import {useAppNavigation} from '../routes';

/** Returns a function that starts a match and shows its clock directly above Home. `onStart` runs before the navigation. */
export function useMatchStart(onStart?: () => void): (setup: MatchSetup) => void {
  const {matchStore} = useServices();
  const navigation = useAppNavigation();
  const startTimer = useTimerStart();

  return setup =>
    startTimer(() => {
      matchStore.startMatch(setup);
      onStart?.();
      const homeKey = navigation.getState().routes[0]?.key;
      navigation.reset({routes: [{name: 'Home', key: homeKey}, {name: 'MatchClock'}]});
    });
}
