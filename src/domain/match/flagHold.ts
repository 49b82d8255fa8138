import type {TeamSide} from './matchRecord';

/** A stretch of live time with one flag holder. */
export interface FlagSegment {
  holder: TeamSide | null;
  durationMs: number;
}

export function appendFlagTime(
  segments: readonly FlagSegment[],
  holder: TeamSide | null,
  durationMs: number,
): readonly FlagSegment[] {
  if (durationMs === 0) return segments;
  const lastSegment = segments.at(-1);
  if (lastSegment?.holder !== holder) return [...segments, {holder, durationMs}];
  return [...segments.slice(0, -1), {holder, durationMs: lastSegment.durationMs + durationMs}];
}

export function getFlagHoldMs(segments: readonly FlagSegment[], holder: TeamSide | null): number {
  return segments.reduce((sum, segment) => (segment.holder === holder ? sum + segment.durationMs : sum), 0);
}
