import {formatCount} from './numbers';

/** Returns "This also deletes its 2 games and 1 point." for `{game: 2, point: 1}`, or "" if every count is 0. */
export function formatCascade(countsByNoun: Record<string, number>): string {
  const parts = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const lastPart = parts.pop();
  if (lastPart === undefined) return '';
  const list = parts.length === 0 ? lastPart : `${parts.join(', ')} and ${lastPart}`;
  return `This also deletes its ${list}.`;
}
