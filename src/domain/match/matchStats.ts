import {formatDuration} from '../time/duration';
import {MODE_LABELS} from './matchLabels';
import type {MatchSummary} from './matchResult';

/** Returns the headline figures of a match summary. */
export function listMatchStats(match: MatchSummary): {label: string; value: string}[] {
  const liveMs = match.points.reduce((sum, point) => sum + point.durationMs, 0);
  return [
    {label: `${MODE_LABELS[match.mode].pointNoun}s played`, value: String(match.rounds)},
    {label: 'Live time', value: formatDuration(liveMs)},
    {label: 'Total time', value: formatDuration(match.durationMs)},
  ];
}
