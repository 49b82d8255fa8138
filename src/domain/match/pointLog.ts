import {joinLabels} from '../text/joinLabels';
import {formatCountdown, formatDuration} from '../time/duration';
import {getTeamNames, PERIOD_LABELS} from './matchLabels';
import type {TeamSide} from './matchRecord';
import type {MatchSummary} from './matchResult';
import {isContinuousPlay} from './matchSetup';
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

/** Continuous play ends with the stretch from the last score to the buzzer. Returns null if the log has none. */
export function findBuzzerPointIndex(match: MatchSummary): number | null {
  const lastPoint = match.points.at(-1);
  const isAtBuzzer = lastPoint?.winner === null || lastPoint?.gameRemainingMs === 0;
  return isContinuousPlay(match) && isAtBuzzer ? match.points.length - 1 : null;
}

/** Returns whether the final score differs from the points in the log. */
export function isScoreAdjusted({points, scoreA, scoreB}: MatchSummary): boolean {
  const countPoints = (team: TeamSide): number => points.filter(point => point.winner === team).length;
  return countPoints('A') !== scoreA || countPoints('B') !== scoreB;
}
