import {joinLabels} from '../text/joinLabels';
import {formatCountdown, formatDuration} from '../time/duration';
import {getTeamNames, PERIOD_LABELS} from './matchLabels';
import type {TeamSide} from './matchRecord';
import type {MatchSummary} from './matchResult';
import type {Score} from './matchState';

export interface PointLogEntry {
  number: number;
  winner: TeamSide | null;
  title: string;
  detail: string;
  /** Points won up to and including this one. */
  score: Score;
}

export function buildPointLog(match: MatchSummary): PointLogEntry[] {
  const score = {A: 0, B: 0};
  return match.points.map(({winner, period, durationMs, gameRemainingMs}, index) => {
    if (winner) score[winner]++;
    return {
      number: index + 1,
      winner,
      title: winner ? getTeamNames(match)[winner] : 'No point',
      detail: joinLabels([
        PERIOD_LABELS[period],
        `${formatDuration(durationMs)} played`,
        `${formatCountdown(gameRemainingMs)} left`,
      ]),
      score: {...score},
    };
  });
}

/** Returns whether the final score differs from the points in the log. */
export function isScoreAdjusted({points, scoreA, scoreB}: MatchSummary): boolean {
  const countPoints = (team: TeamSide): number => points.filter(point => point.winner === team).length;
  return countPoints('A') !== scoreA || countPoints('B') !== scoreB;
}
