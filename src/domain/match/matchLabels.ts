import {joinLabels} from '../text/joinLabels';
import {formatCount} from '../text/numbers';
import {formatCountdown, formatDuration} from '../time/duration';
import type {MatchAction} from './matchCommands';
import type {MatchConfig, MatchMode, RuleSet} from './matchConfig';
import {MODE_TRAITS} from './matchModes';
import type {MatchPeriod} from './matchRecord';
import type {MatchSummary} from './matchResult';
import {isContinuousPlay, type MatchRules, type MatchSetup, type TeamNames} from './matchSetup';
import type {MatchState} from './matchState';

interface ModeLabels {
  name: string;
  shortName: string;
  /** What the mode calls one stretch of play. */
  pointNoun: string;
  /** What `gameMs` is the length of. */
  clockNoun: string;
}

export const MODE_LABELS: Record<MatchMode, ModeLabels> = {
  xball: {name: 'X-Ball', shortName: 'X-Ball', pointNoun: 'Point', clockNoun: 'Game'},
  multi: {name: 'Multi Match', shortName: 'Multi', pointNoun: 'Point', clockNoun: 'Point'},
  duel: {name: 'Duel', shortName: 'Duel', pointNoun: 'Point', clockNoun: 'Point'},
  biggame: {name: 'Big Game: Domination', shortName: 'Big Game', pointNoun: 'Point', clockNoun: 'Game'},
  pvp: {name: 'PvP', shortName: 'PvP', pointNoun: 'Round', clockNoun: 'Round'},
};

export const RULE_SET_LABELS: Record<RuleSet, string> = {divisional: 'Divisional', pro: 'Pro'};

export const PERIOD_LABELS: Record<MatchPeriod, string | null> = {
  regulation: null,
  overtime: 'Overtime',
  oneOnOne: 'One-on-one',
};

export function formatMatchTitle({
  mode,
  ruleSet,
  formatName,
}: Pick<MatchSetup, 'mode' | 'ruleSet' | 'formatName'>): string {
  return formatName ?? joinLabels([MODE_LABELS[mode].shortName, RULE_SET_LABELS[ruleSet]]);
}

export function formatMatchup(teamNames: TeamNames): string {
  return `${teamNames.A} vs ${teamNames.B}`;
}

function formatScoreLimits({raceTo, mercyLead}: MatchConfig): string {
  return joinLabels([raceTo !== null && `Race to ${raceTo}`, mercyLead !== null && `Lead of ${mercyLead}`]);
}

/** Returns "20:00 · Race to 9" or "5 rounds of 3:00". */
export function formatTiming({mode, config}: MatchRules): string {
  const length = formatCountdown(config.gameMs);
  if (!MODE_TRAITS[mode].resetsClockEachPoint) return joinLabels([length, formatScoreLimits(config)]);
  return `${formatCount(config.roundCount, MODE_LABELS[mode].pointNoun.toLowerCase())} of ${length}`;
}

/** Names the point that is live or next: "Point 6", "Round 2/3" or "Overtime". */
export function formatPointLabel(rules: MatchRules, match: MatchState): string {
  if (isContinuousPlay(rules)) return 'Domination';
  if (rules.mode === 'duel') return 'One point';
  const total = MODE_TRAITS[rules.mode].resetsClockEachPoint ? `/${rules.config.roundCount}` : '';
  return (
    PERIOD_LABELS[match.period] ?? `${MODE_LABELS[rules.mode].pointNoun} ${match.points.length + 1}${total}`
  );
}

/** Returns "1st half · Point 6 · Race to 9". */
export function formatProgress(rules: MatchRules, match: MatchState): string {
  const pointLabel = formatPointLabel(rules, match);
  if (match.period !== 'regulation') return joinLabels([pointLabel, 'Next point wins']);
  const halfLabel = match.isSecondHalf ? '2nd half' : '1st half';
  return joinLabels([
    rules.config.halftimeMs !== null && halfLabel,
    pointLabel,
    formatScoreLimits(rules.config),
  ]);
}

/** Returns the label of the control that sends `action`. */
export function formatAction(action: MatchAction): string {
  switch (action.type) {
    case 'scorePoint':
      return action.team === null ? 'No point' : `Point ${action.team}`;
    case 'setFlag':
      return `Flag: ${action.team ?? 'none'}`;
    case 'callTimeout':
      return `Timeout ${action.team}`;
    default:
      return {
        pause: 'Pause',
        resume: 'Resume',
        resumeWithCountdown: 'Resume with countdown',
        resetPoint: 'Reset Point',
        skipBreak: 'Go to 10 seconds',
        changePoint: 'Change',
        adjustMatch: 'Adjust',
        endMatch: 'End',
      }[action.type];
  }
}

export function getTeamNames(summary: MatchSummary): TeamNames {
  return {A: summary.teamA, B: summary.teamB};
}

export function formatWinner(summary: MatchSummary): string {
  return summary.winner === null ? 'Draw' : `${getTeamNames(summary)[summary.winner]} wins`;
}

export function formatEndReason({
  mode,
  config,
  endReason,
  winner,
  scoreA,
  scoreB,
  points,
}: MatchSummary): string {
  const pointNoun = MODE_LABELS[mode].pointNoun.toLowerCase();
  const reason = {
    raceTo: `First to ${config.raceTo}`,
    mercy: `Mercy rule: lead of ${config.mercyLead}`,
    timeExpired: 'Time expired',
    roundsPlayed:
      config.roundCount === 1 ? `One ${pointNoun} played` : `All ${config.roundCount} ${pointNoun}s played`,
    suddenDeath: points.at(-1)?.period === 'oneOnOne' ? 'Won one-on-one' : 'Won in overtime',
    endedEarly: 'Ended early',
  }[endReason];
  return joinLabels([reason, winner !== null && scoreA === scoreB && 'Won on flag time']);
}

export function listMatchStats({
  mode,
  rounds,
  points,
  durationMs,
}: MatchSummary): {label: string; value: string}[] {
  const liveMs = points.reduce((sum, point) => sum + point.durationMs, 0);
  return [
    {label: `${MODE_LABELS[mode].pointNoun}s played`, value: String(rounds)},
    {label: 'Live time', value: formatDuration(liveMs)},
    {label: 'Total time', value: formatDuration(durationMs)},
  ];
}
