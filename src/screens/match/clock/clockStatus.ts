import {formatMatchup, formatProgress, MODE_LABELS, PERIOD_LABELS} from '../../../domain/match/matchLabels';
import {MINUTE_MS} from '../../../domain/time/duration';
import type {ToneColor} from '../../../theme/createColors';
import type {MatchContext} from '../useMatchValue';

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
  if (deck.hasTimeout) return {label: 'Timeout', color: 'break'};
  if (phase === 'halftime') return {label: 'Halftime', color: 'halftime'};
  if (phase === 'pointBreak')
    return {
      label: periodLabel ? `${periodLabel} next` : `${MODE_LABELS[setup.mode].pointNoun} break`,
      color: 'break',
    };
  if (isLastMinute(context)) return {label: 'Last minute', color: 'error'};
  return {label: periodLabel ?? 'Live', color: 'live'};
}

/** In a split deck's break, it names the match that has the next horn. */
export function formatClockStatus({setup, phase, match, teamNames}: MatchContext): string {
  return setup.isSplitDeck && phase !== 'live'
    ? `Next: ${formatMatchup(teamNames)}`
    : formatProgress(setup, match);
}
