import {clampToRange, type Range} from '../range';
import {MINUTE_MS, SECOND_MS} from '../time/duration';
import {appendFlagTime, type FlagSegment} from './flagHold';
import {MODE_TRAITS} from './matchModes';
import type {EndReason, MatchPeriod, PointResult, TeamSide} from './matchRecord';
import type {MatchRules} from './matchSetup';

const OVERTIME_MS = 5 * MINUTE_MS;
const ONE_ON_ONE_MS = 2 * MINUTE_MS;

export type Score = Record<TeamSide, number>;

/** The score, game clock and point log of one match. DeckState decides when its clock runs. */
export interface MatchState {
  score: Score;
  points: readonly PointResult[];
  period: MatchPeriod;
  isSecondHalf: boolean;
  gameRemainingMs: number;
  /** Live time of the current point. */
  pointElapsedMs: number;
  /** The values that "Reset Point" restores; null until the current point has started. */
  pointStart: Pick<MatchState, 'gameRemainingMs' | 'flagSegments' | 'isSecondHalf'> | null;
  flagHolder: TeamSide | null;
  flagSegments: readonly FlagSegment[];
  remainingTimeouts: Score;
  /** The break that the last point earned, with its end in elapsed time. */
  lastBreak: {kind: 'pointBreak' | 'halftime'; endMs: number};
  /** Null while the match continues. */
  result: {reason: EndReason; endMs: number} | null;
}

export function createMatchState({config}: MatchRules): MatchState {
  return {
    score: {A: 0, B: 0},
    points: [],
    period: 'regulation',
    isSecondHalf: false,
    gameRemainingMs: config.gameMs,
    pointElapsedMs: 0,
    pointStart: null,
    flagHolder: null,
    flagSegments: [],
    remainingTimeouts: {A: config.timeoutCount, B: config.timeoutCount},
    lastBreak: {kind: 'pointBreak', endMs: 0},
    result: null,
  };
}

export function getPeriodLengthMs({config}: MatchRules, period: MatchPeriod): number {
  return {regulation: config.gameMs, overtime: OVERTIME_MS, oneOnOne: ONE_ON_ONE_MS}[period];
}

/** Returns the game time until the midpoint, or null when no halftime lies ahead. */
export function getTimeToHalftimeMs({config}: MatchRules, match: MatchState): number | null {
  return config.halftimeMs === null || match.isSecondHalf ? null : match.gameRemainingMs - config.gameMs / 2;
}

/** A point that restarts after "Resume with countdown" keeps its original start. */
export function startPoint(match: MatchState): MatchState {
  const {gameRemainingMs, flagSegments, isSecondHalf} = match;
  return {...match, pointStart: match.pointStart ?? {gameRemainingMs, flagSegments, isSecondHalf}};
}

export function runGameClock(match: MatchState, durationMs: number): MatchState {
  return {
    ...match,
    gameRemainingMs: match.gameRemainingMs - durationMs,
    pointElapsedMs: match.pointElapsedMs + durationMs,
    flagSegments: appendFlagTime(match.flagSegments, match.flagHolder, durationMs),
  };
}

export function restorePointStart(match: MatchState): MatchState {
  return {...match, ...match.pointStart, pointStart: null, pointElapsedMs: 0, flagHolder: null};
}

function addToScore(score: Score, team: TeamSide | null, delta: number): Score {
  return team === null ? score : {...score, [team]: Math.max(0, score[team] + delta)};
}

export function recordPoint(match: MatchState, winner: TeamSide | null): MatchState {
  const point = {
    winner,
    period: match.period,
    durationMs: match.pointElapsedMs,
    gameRemainingMs: match.gameRemainingMs,
  };
  return {
    ...match,
    score: addToScore(match.score, winner, 1),
    points: [...match.points, point],
    pointElapsedMs: 0,
    pointStart: null,
  };
}

export const LAST_POINT_OFFSET = -1;

export function changePointWinner(
  match: MatchState,
  winner: TeamSide | null,
  pointOffset = LAST_POINT_OFFSET,
): MatchState {
  const point = match.points.at(pointOffset);
  if (!point) return match;
  return {
    ...match,
    score: addToScore(addToScore(match.score, point.winner, -1), winner, 1),
    points: match.points.map(other => (other === point ? {...point, winner} : other)),
  };
}

function getNextPeriod({config}: MatchRules, match: MatchState): MatchPeriod {
  if (match.period !== 'regulation') return 'oneOnOne';
  return config.hasOvertime && match.gameRemainingMs === 0 ? 'overtime' : 'regulation';
}

/** Sets up the break, period and clock of the next point. It ignores the score, which "Change" can still alter. */
export function prepareNextPoint(rules: MatchRules, match: MatchState, pointEndMs: number): MatchState {
  const isHalftime = getTimeToHalftimeMs(rules, match) === 0;
  const breakMs = isHalftime ? rules.config.halftimeMs : rules.config.pointBreakMs;
  const period = getNextPeriod(rules, match);
  const resetsClock = period !== 'regulation' || MODE_TRAITS[rules.mode].resetsClockEachPoint;
  return {
    ...match,
    period,
    isSecondHalf: match.isSecondHalf || isHalftime,
    gameRemainingMs: resetsClock ? getPeriodLengthMs(rules, period) : match.gameRemainingMs,
    flagHolder: null,
    lastBreak: {kind: isHalftime ? 'halftime' : 'pointBreak', endMs: pointEndMs + (breakMs ?? 0)},
  };
}

export interface Adjustment {
  scoreDelta: Score;
  clockDeltaMs: number;
}

/** The values that "Adjust" can give the game clock. It never expires the clock. */
function getAdjustableClockRange(rules: MatchRules, match: MatchState): Range {
  return {min: Math.min(SECOND_MS, match.gameRemainingMs), max: getPeriodLengthMs(rules, match.period)};
}

/** A clock that is moved past the midpoint continues in the second half, without a halftime. */
export function adjustMatch(
  rules: MatchRules,
  match: MatchState,
  {scoreDelta, clockDeltaMs}: Adjustment,
): MatchState {
  const adjustedMatch = {
    ...match,
    score: addToScore(addToScore(match.score, 'A', scoreDelta.A), 'B', scoreDelta.B),
    gameRemainingMs: clampToRange(
      match.gameRemainingMs + clockDeltaMs,
      getAdjustableClockRange(rules, match),
    ),
  };
  const timeToHalftimeMs = getTimeToHalftimeMs(rules, adjustedMatch);
  return timeToHalftimeMs !== null && timeToHalftimeMs <= 0
    ? {...adjustedMatch, isSecondHalf: true}
    : adjustedMatch;
}
