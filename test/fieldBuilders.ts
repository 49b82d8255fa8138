import {EMPTY_LAYOUT, putItem} from '../src/domain/field/layoutEdits';

/** Converts feet from the left end and from the first sideline of a tournament field to field coordinates. */
export function toPosition(xFt, yFt) {
  return {x: xFt / 150, y: yFt / 120};
}

/** The hit radius is that of an unzoomed phone. */
export function createTouch(xFt, yFt) {
  return {position: toPosition(xFt, yFt), hitRadius: 2.3};
}

export function buildBunker(name, xFt, yFt, overrides = {}) {
  return {
    id: `bunker-${xFt}-${yFt}`,
    name,
    mirrorOf: null,
    shape: 'can',
    rotationDeg: 0,
    ...toPosition(xFt, yFt),
    ...overrides,
  };
}

export function buildGap(name, startFt, endFt) {
  const [start, end] = [toPosition(...startFt), toPosition(...endFt)];
  return {
    id: `gap-${startFt.join('-')}`,
    name,
    mirrorOf: null,
    x1: start.x,
    y1: start.y,
    x2: end.x,
    y2: end.y,
  };
}

/** Builds a rectangle from two opposite corners. */
export function buildZone(name, minFt, maxFt) {
  const [min, max] = [toPosition(...minFt), toPosition(...maxFt)];
  const points = [
    [min.x, min.y],
    [max.x, min.y],
    [max.x, max.y],
    [min.x, max.y],
  ];
  return {id: `zone-${minFt.join('-')}`, name, mirrorOf: null, points};
}

/** Adds `items` to an empty tournament field with mirroring on. */
export function buildLayout(...items) {
  return items.reduce(
    (layout, item) => putItem(layout, item, {isMirrorOn: true, newMirrorId: `${item.id}-mirror`}),
    EMPTY_LAYOUT,
  );
}
