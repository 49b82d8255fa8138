import {clampToRange} from '../range';
import {doRectsOverlap, getRectCentre, type Rect, type Size} from './geometry';

export const LABEL_LINE_HEIGHT_EM = 1.2;
const MAX_LABEL_WIDTH_EM = 9;
const LABEL_PADDING_EM = 0.4;
const ANCHOR_MARGIN_PT = 1;

/** Upper bounds of the advance widths of Barlow Condensed SemiBold. The first match applies. */
const CHARACTER_WIDTHS_EM: readonly [RegExp, number][] = [
  [/[ iIjl.,:'!]/, 0.25],
  [/[1frt()-]/, 0.34],
  [/[mwMW@%&#]/, 0.78],
  [/[a-z]/, 0.45],
  [/[ -\u017f]/, 0.52],
];
/** Emoji and other scripts come from a system font. */
const FALLBACK_WIDTH_EM = 1.3;

export interface LabelRequest {
  id: string;
  text: string;
  /** The box beside which the label goes. */
  anchor: Rect;
  /** Lets the label cover a soft obstacle when no position is free. */
  isPriority: boolean;
}

export interface PlacedLabel extends LabelRequest {
  bounds: Rect;
}

interface PlacementOptions {
  viewSize: Size;
  fontSize: number;
  /** No label covers these. */
  obstacles: readonly Rect[];
  softObstacles: readonly Rect[];
}

function estimateLabelSize(text: string, fontSize: number): Size {
  let widthEm = LABEL_PADDING_EM;
  for (const character of text) {
    widthEm += CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH_EM;
  }
  return {width: Math.min(widthEm, MAX_LABEL_WIDTH_EM) * fontSize, height: LABEL_LINE_HEIGHT_EM * fontSize};
}

/** Returns the boxes below, left of, right of and above `anchor`, shifted into the view. */
function listCandidates(anchor: Rect, size: Size, viewSize: Size): Rect[] {
  const centre = getRectCentre(anchor);
  const centredX = centre.x - size.width / 2;
  const centredY = centre.y - size.height / 2;
  return [
    {x: centredX, y: anchor.y + anchor.height + ANCHOR_MARGIN_PT},
    {x: anchor.x - size.width - ANCHOR_MARGIN_PT, y: centredY},
    {x: anchor.x + anchor.width + ANCHOR_MARGIN_PT, y: centredY},
    {x: centredX, y: anchor.y - size.height - ANCHOR_MARGIN_PT},
  ]
    .map(({x, y}) => ({
      x: clampToRange(x, {min: 0, max: viewSize.width - size.width}),
      y: clampToRange(y, {min: 0, max: viewSize.height - size.height}),
      ...size,
    }))
    .filter(candidate => !doRectsOverlap(candidate, anchor));
}

function isClearOf(candidate: Rect, rects: readonly Rect[]): boolean {
  return !rects.some(rect => doRectsOverlap(candidate, rect));
}

/** Places labels greedily in the order of `requests`, and omits each one that has no free position. */
export function placeLabels(
  requests: readonly LabelRequest[],
  {viewSize, fontSize, obstacles, softObstacles}: PlacementOptions,
): PlacedLabel[] {
  const labels: PlacedLabel[] = [];
  const occupiedRects = [...obstacles];
  for (const request of requests) {
    const size = estimateLabelSize(request.text, fontSize);
    const candidates = listCandidates(request.anchor, size, viewSize).filter(candidate =>
      isClearOf(candidate, occupiedRects),
    );
    const fallback = request.isPriority ? candidates[0] : undefined;
    const bounds = candidates.find(candidate => isClearOf(candidate, softObstacles)) ?? fallback;
    if (bounds) {
      labels.push({...request, bounds});
      occupiedRects.push(bounds);
    }
  }
  return labels;
}
