import {clampToRange} from '../range';
import {estimateWidthEm} from '../text/estimateWidthEm';
import {doRectsOverlap, getRectCenter, type Rect, type Size} from './geometry';

const LABEL_LINE_HEIGHT_EM = 1.2;
const MAX_LABEL_WIDTH_EM = 9;
const LABEL_PADDING_EM = 0.4;
const ANCHOR_MARGIN_PT = 1;
/** A label under one beam of an upright snake would seem to name the next, so such anchors are labeled at the side. */
const TALL_ANCHOR_RATIO = 1.5;

export interface LabelRequest {
  id: string;
  text: string;
  /** Replaces `text` when that has no free position. */
  shortText?: string;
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
  const widthEm = estimateWidthEm(text) + LABEL_PADDING_EM;
  return {width: Math.min(widthEm, MAX_LABEL_WIDTH_EM) * fontSize, height: LABEL_LINE_HEIGHT_EM * fontSize};
}

/** Returns the boxes below, left of, right of and above `anchor`, shifted into the view. */
function listCandidates(anchor: Rect, size: Size, viewSize: Size): Rect[] {
  const center = getRectCenter(anchor);
  const centeredX = center.x - size.width / 2;
  const centeredY = center.y - size.height / 2;
  const below = {x: centeredX, y: anchor.y + anchor.height + ANCHOR_MARGIN_PT};
  const above = {x: centeredX, y: anchor.y - size.height - ANCHOR_MARGIN_PT};
  const left = {x: anchor.x - size.width - ANCHOR_MARGIN_PT, y: centeredY};
  const right = {x: anchor.x + anchor.width + ANCHOR_MARGIN_PT, y: centeredY};
  const isTall = anchor.height > TALL_ANCHOR_RATIO * anchor.width;
  return (isTall ? [left, right, below, above] : [below, above, left, right])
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
export function computeLabelPositions(
  requests: readonly LabelRequest[],
  {viewSize, fontSize, obstacles, softObstacles}: PlacementOptions,
): PlacedLabel[] {
  const labels: PlacedLabel[] = [];
  const occupiedRects = [...obstacles];

  function placeLabel(request: LabelRequest): PlacedLabel | null {
    const size = estimateLabelSize(request.text, fontSize);
    const candidates = listCandidates(request.anchor, size, viewSize).filter(candidate =>
      isClearOf(candidate, occupiedRects),
    );
    const fallback = request.isPriority ? candidates[0] : undefined;
    const bounds = candidates.find(candidate => isClearOf(candidate, softObstacles)) ?? fallback;
    if (bounds) return {...request, bounds};
    const {shortText, ...shortRequest} = request;
    return shortText === undefined ? null : placeLabel({...shortRequest, text: shortText});
  }

  for (const request of requests) {
    const label = placeLabel(request);
    if (label) {
      labels.push(label);
      occupiedRects.push(label.bounds);
    }
  }
  return labels;
}
