import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {ClockDigits} from '../../../components/ClockDigits';
import {PhasePill} from '../../../components/PhasePill';
import {MODE_LABELS} from '../../../domain/match/matchLabels';
import {formatCountdown} from '../../../domain/time/duration';
import {useMatchValue} from '../useMatchValue';
import {getPhaseStyle} from './clockStatus';

export const MatchPhasePill = observer(function MatchPhasePill() {
  return <PhasePill {...useMatchValue(getPhaseStyle)} />;
});

/** The game clock during a point, and the time to the horn between points. */
export const MainClock = observer(function MainClock() {
  const digitProps = useMatchValue(({setup, deck, match}) => ({
    text: formatCountdown(deck.timeToHornMs ?? match.gameRemainingMs),
    longestText: formatCountdown(setup.config.gameMs),
    accessibilityLabel:
      deck.timeToHornMs === null ? `${MODE_LABELS[setup.mode].clockNoun} clock` : 'Next horn',
  }));
  const phaseColor = useMatchValue(context => getPhaseStyle(context).color);
  return (
    <ClockDigits {...digitProps} style={styles.digits} color={phaseColor === 'live' ? 'text' : phaseColor} />
  );
});

const styles = StyleSheet.create({
  digits: {flexGrow: 1, height: 80},
});
