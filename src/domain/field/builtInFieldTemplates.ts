import {BUILT_IN_HALF_LAYOUTS, type HalfLayout} from './builtInHalfLayouts';
import type {FieldLayout, FieldTemplate, LayoutItem, Zone} from './fieldLayout';
import {TOURNAMENT_FIELD_SIZE} from './fieldSize';
import {createMirror, getItemHalf} from './mirroring';

const LENGTH_FT = 150;
const WIDTH_FT = 120;
const ZONE_NAMES = ['Dorito side', 'Centre', 'Snake side'];

function appendMirrors<Item extends LayoutItem>(items: Item[]): Item[] {
  const mirrors = items
    .filter(item => getItemHalf(TOURNAMENT_FIELD_SIZE, item) !== 'centre')
    .map(item => createMirror(item, `${item.id}-mirror`));
  return [...items, ...mirrors];
}

/** Returns equal bands from end line to end line. They cross the centre line, so they have no mirrors. */
function createZones(): Zone[] {
  return ZONE_NAMES.map((name, index) => {
    const minY = index / ZONE_NAMES.length;
    const maxY = (index + 1) / ZONE_NAMES.length;
    return {
      id: `zone-${index}`,
      name,
      mirrorOf: null,
      points: [
        [0, minY],
        [1, minY],
        [1, maxY],
        [0, maxY],
      ],
    };
  });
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
    zones: createZones(),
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
