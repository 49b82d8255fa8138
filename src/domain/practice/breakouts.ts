import {groupBy} from '../groupBy';
import {joinLabels} from '../text/joinLabels';
import {normalizeName} from '../text/names';
import type {PracticePoint} from './practicePoint';
import {computePracticeStats, type PracticeStats} from './practiceStats';

const MAX_RECENT_TAG_COUNT = 12;

export interface Breakout {
  /** Equal for the same tags in any slot order, letter case and spacing. */
  id: string;
  /** The tags as typed for the latest point. */
  label: string;
  points: PracticePoint[];
  stats: PracticeStats;
}

function hasTags(point: PracticePoint): boolean {
  return point.breakoutTags.some(tag => tag.trim() !== '');
}

/** Returns the breakouts, most played first. `points` are newest first; those without tags belong to none. */
export function listBreakouts(points: readonly PracticePoint[]): Breakout[] {
  // Normalization dominates the cost, and a season repeats a few dozen tags.
  const tagKeys = new Map<string, string>();

  function getTagKey(tag: string): string {
    const tagKey = tagKeys.get(tag) ?? normalizeName(tag);
    tagKeys.set(tag, tagKey);
    return tagKey;
  }

  const pointsById = groupBy(points.filter(hasTags), point =>
    point.breakoutTags.map(getTagKey).sort().join('\n'),
  );
  return [...pointsById]
    .map(([id, breakoutPoints]) => ({
      id,
      label: joinLabels(breakoutPoints[0]?.breakoutTags ?? []),
      points: breakoutPoints,
      stats: computePracticeStats(breakoutPoints),
    }))
    .sort((first, second) => second.points.length - first.points.length);
}

/** Returns the distinct tags of `points`, which are newest first, each in its latest spelling. */
export function listRecentTags(points: readonly PracticePoint[]): string[] {
  const tags = points.flatMap(point => point.breakoutTags).filter(tag => tag.trim() !== '');
  return [...groupBy(tags, normalizeName).values()]
    .flatMap(spellings => spellings.slice(0, 1))
    .slice(0, MAX_RECENT_TAG_COUNT);
}

/** Returns the tags of the latest point that has any. `points` are newest first. */
export function findLastTags(points: readonly PracticePoint[]): string[] | null {
  return points.find(hasTags)?.breakoutTags ?? null;
}
