import type {StoredRecord} from '../record';
import {getFlagHoldMs} from './flagHold';
import type {MatchConfig} from './matchConfig';
import {MODE_TRAITS} from './matchModes';
import type {EndReason, MatchRecord, TeamSide} from './matchRecord';
import {isContinuousPlay, type MatchIndex, type MatchRules, type MatchSetup} from './matchSetup';
import type {MatchState, Score} from './matchState';

function findScoreEndReason({raceTo, mercyLead}: MatchConfig, score: Score): EndReason | null {
  if (raceTo !== null && Math.max(score.A, score.B) >= raceTo) return 'raceTo';
  if (mercyLead !== null && Math.abs(score.A - score.B) >= mercyLead) return 'mercy';
  return null;
}

/** Returns null if the match continues. */
export function findEndReason({mode, config}: MatchRules, match: MatchState): EndReason | null {
  if (match.result?.reason === 'endedEarly') return 'endedEarly';
  if (MODE_TRAITS[mode].resetsClockEachPoint)
    return match.points.length >= config.roundCount ? 'roundsPlayed' : null;

  const scoreEndReason = findScoreEndReason(config, match.score);
  if (match.period === 'regulation')
    return scoreEndReason ?? (match.gameRemainingMs === 0 ? 'timeExpired' : null);
  if (match.score.A === match.score.B) return null;
  return match.points.at(-1)?.period === 'regulation' ? 'timeExpired' : 'suddenDeath';
}

/** Returns whether the next point would win the match for `team` by race or by mercy. */
export function hasMatchPoint(config: MatchConfig, score: Score, team: TeamSide): boolean {
  return findScoreEndReason(config, {...score, [team]: score[team] + 1}) !== null;
}

function findLeader(valueA: number, valueB: number): TeamSide | null {
  if (valueA === valueB) return null;
  return valueA > valueB ? 'A' : 'B';
}

export type MatchSummary = Omit<MatchRecord, keyof StoredRecord | 'startedAt'>;

/** Returns null while the match continues. */
export function summarizeMatch(
  setup: MatchSetup,
  matchIndex: MatchIndex,
  match: MatchState,
): MatchSummary | null {
  if (!match.result) return null;
  const flagHoldAMs = getFlagHoldMs(match.flagSegments, 'A');
  const flagHoldBMs = getFlagHoldMs(match.flagSegments, 'B');
  return {
    mode: setup.mode,
    ruleSet: setup.ruleSet,
    formatName: setup.formatName,
    config: setup.config,
    teamA: setup.teamNames[matchIndex].A,
    teamB: setup.teamNames[matchIndex].B,
    scoreA: match.score.A,
    scoreB: match.score.B,
    flagHoldAMs,
    flagHoldBMs,
    // Continuous play logs the time after the last score as a point for nobody.
    rounds: match.points.filter(point => point.winner !== null || !isContinuousPlay(setup)).length,
    points: [...match.points],
    winner: findLeader(match.score.A, match.score.B) ?? findLeader(flagHoldAMs, flagHoldBMs),
    endReason: match.result.reason,
    durationMs: match.result.endMs,
  };
}
