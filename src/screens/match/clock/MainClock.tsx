import {observer} from 'mobx-react-lite';

import {ClockDigits} from '../../../components/ClockDigits';
import {PhasePill} from '../../../components/PhasePill';
import {MODE_LABELS, PERIOD_LABELS} from '../../../domain/match/matchLabels';
import {formatCountdown, MINUTE_MS} from '../../../domain/time/duration';
import type {ToneColor} from '../../../theme/createColors';
import {type MatchContext, useMatchValue} from '../useMatchValue';

interface PhaseStyle {
  label: string;
  color: ToneColor;
}

export function isLastMinute({setup, match}: MatchContext): boolean {
  return (
    match.period === 'regulation' && match.gameRemainingMs <= MINUTE_MS && setup.config.gameMs > MINUTE_MS
  );
}

export function getPhaseStyle(context: MatchContext): PhaseStyle {
  const {setup, deck, phase, match} = context;
  const periodLabel = PERIOD_LABELS[match.period];
  if (deck.isPaused) return {label: 'Paused', color: 'secondaryText'};
  if (phase === 'countdown') return {label: 'Get ready', color: 'accent'};
  if (phase === 'halftime') return {label: 'Halftime', color: 'halftime'};
  if (phase === 'pointBreak')
    return {
      label: periodLabel ? `${periodLabel} next` : `${MODE_LABELS[setup.mode].pointNoun} break`,
      color: 'break',
    };
  if (isLastMinute(context)) return {label: 'Last minute', color: 'error'};
  return {label: periodLabel ?? 'Live', color: 'live'};
}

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
  return <ClockDigits {...digitProps} color={phaseColor === 'live' ? 'text' : phaseColor} />;
});
