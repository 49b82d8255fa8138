import {isActionAllowed, type MatchAction} from '../../../domain/match/matchCommands';
import {formatAction} from '../../../domain/match/matchLabels';
import {useServices} from '../../../services/ServicesContext';
import {useMatchValue} from '../useMatchValue';

interface ActionProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** Returns the props of the button that sends `action`, with the double-tap guard. Call it in an observer. */
export function useMatchAction(action: MatchAction): ActionProps {
  const {matchStore, tapGuard} = useServices();
  const isAllowed = useMatchValue(({setup, deck}) => isActionAllowed(setup, deck, action));
  return {
    label: formatAction(action),
    disabled: !isAllowed,
    onPress: tapGuard.guardHandler(() => matchStore.sendAction(action)),
  };
}
