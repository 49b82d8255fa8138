import type {MatchSetup} from '../../domain/match/matchSetup';
import {useServices} from '../../services/ServicesContext';
import {useTimerStart} from '../common/useTimerStart';
import {useAppNavigation} from '../routes';

/** Returns a function that starts a match and shows its clock directly above Home. */
export function useMatchStart(): (setup: MatchSetup) => void {
  const {matchStore} = useServices();
  const navigation = useAppNavigation();
  const startTimer = useTimerStart();

  return setup =>
    startTimer(() => {
      matchStore.startMatch(setup);
      const homeKey = navigation.getState().routes[0]?.key;
      navigation.reset({routes: [{name: 'Home', key: homeKey}, {name: 'MatchClock'}]});
    });
}
