import {BUILT_IN_HALF_LAYOUTS, type HalfLayout} from './builtInHalfLayouts';
import type {FieldLayout, FieldTemplate, LayoutItem} from './fieldLayout';
import {TOURNAMENT_FIELD_SIZE} from './fieldSize';
import {createMirror, getItemHalf} from './mirroring';
import {createStandardZones} from './standardZones';

const LENGTH_FT = 150;
const WIDTH_FT = 120;

function appendMirrors<Item extends LayoutItem>(items: Item[]): Item[] {
  const mirrors = items
    .filter(item => getItemHalf(TOURNAMENT_FIELD_SIZE, item) !== 'center')
    .map(item => createMirror(item, `${item.id}-mirror`));
  return [...items, ...mirrors];
}

function createLayout(half: HalfLayout): FieldLayout {
  const bunkers = half.bunkers.map(([name, shape, xFt, yFt, rotationDeg = 0], index) => ({
    id: `bunker-${index}`,
    name,
    mirrorOf: null,
    shape,
    x: xFt / LENGTH_FT,
    y: yFt / WIDTH_FT,
    rotationDeg,
  }));
  const gaps = half.gaps.map(([name, x1Ft, y1Ft, x2Ft, y2Ft], index) => ({
    id: `gap-${index}`,
    name,
    mirrorOf: null,
    x1: x1Ft / LENGTH_FT,
    y1: y1Ft / WIDTH_FT,
    x2: x2Ft / LENGTH_FT,
    y2: y2Ft / WIDTH_FT,
  }));
  return {
    ...TOURNAMENT_FIELD_SIZE,
    bunkers: appendMirrors(bunkers),
    gaps: appendMirrors(gaps),
    zones: createStandardZones(bunkers, index => `zone-${index}`),
  };
}

/** Returns Crossfire (56 bunkers), Switchback (58) and Fortress (53). */
export function createBuiltInFieldTemplates(): FieldTemplate[] {
  return BUILT_IN_HALF_LAYOUTS.map(half => ({
    id: half.id,
    updatedAt: 0,
    name: half.name,
    layout: createLayout(half),
  }));
}
