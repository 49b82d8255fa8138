import type {EventData} from '../scouting/eventData';
import {formatResults} from '../scouting/pointResults';
import type {ScoutingEvent, Team} from '../scouting/scoutingEvent';
import type {ScoutPoint} from '../scouting/scoutPoint';
import {joinLabels} from '../text/joinLabels';
import {formatCount} from '../text/numbers';
import {computeAnalytics} from './computeAnalytics';
import {type Finding, listFindings} from './findings';
import type {BreakoutStatistic} from './pointStatistics';
import {resolveEvent} from './resolveEvent';
import {formatPointShare, formatWinRate} from './statisticFormats';

const MIN_RELIABLE_POINT_COUNT = 5;

export const NO_FINDINGS_MESSAGE = 'No clear habits yet. Scout more points to find them.';

export interface ScoutingReport {
  event: ScoutingEvent;
  team: Team;
  points: ScoutPoint[];
  /** Such as "24 points · 14 won · 10 lost". */
  summary: string;
  /** Null from five points on. */
  sampleWarning: string | null;
  /** The most common breakout. Null if no point has a player. */
  breakout: BreakoutStatistic | null;
  /** Such as "7 of 24 points · Won 71% (5/7)". */
  breakoutSummary: string;
  findings: Finding[];
}

/** Returns null if the team has no points. */
export function buildScoutingReport(data: EventData, teamId: string): ScoutingReport | null {
  const team = data.teams.find(({id}) => id === teamId);
  const analytics = computeAnalytics(resolveEvent(data), {teamId});
  const points = analytics.points.map(point => point.source);
  if (!team || points.length === 0) return null;

  const pointCount = formatCount(points.length, 'point');
  const [breakout = null] = analytics.breakouts;
  return {
    event: data.event,
    team,
    points,
    summary: joinLabels([pointCount, formatResults(points)]),
    sampleWarning:
      points.length < MIN_RELIABLE_POINT_COUNT ? `Small sample: only ${pointCount} scouted` : null,
    breakout,
    breakoutSummary: breakout
      ? joinLabels([formatPointShare(breakout), formatWinRate(breakout.winRate)])
      : 'No players placed yet',
    findings: listFindings(analytics),
  };
}
