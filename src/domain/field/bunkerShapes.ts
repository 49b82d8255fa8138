import type {BunkerShape} from './fieldLayout';
import {type Point, rotatePoint} from './geometry';

type OutlineKind = 'bar' | 'triangle' | 'wedge' | 'circle' | 'rectangle' | 'cross';

interface ShapeSpec {
  label: string;
  kind: OutlineKind;
  /** Extent along the field's length at rotation 0. */
  lengthFt: number;
  widthFt: number;
  /** Polygon in feet around the origin. It is symmetric about the x axis, and points toward +x. */
  outline: readonly Point[];
}

const ARC_STEP_DEG = 18;
const CROSS_ARM_RATIO = 0.3;
const WEDGE_TIP_RATIO = 0.45;

function createQuarterArc(centerX: number, radius: number, startDeg: number): Point[] {
  return Array.from({length: 90 / ARC_STEP_DEG}, (_, index) => {
    const {x, y} = rotatePoint({x: radius, y: 0}, startDeg + (index + 0.5) * ARC_STEP_DEG);
    return {x: centerX + x, y};
  });
}

/** Returns the vertices with y >= 0, from +x to -x. `x` and `y` are half the shape's length and width. */
function createHalfOutline(kind: OutlineKind, x: number, y: number): Point[] {
  switch (kind) {
    case 'bar':
    case 'circle':
      return [...createQuarterArc(x - y, y, 0), ...createQuarterArc(y - x, y, 90)];
    case 'triangle':
      return [
        {x, y: 0},
        {x: -x, y},
      ];
    case 'wedge':
      return [
        {x, y: y * WEDGE_TIP_RATIO},
        {x: -x, y},
      ];
    case 'rectangle':
      return [
        {x, y},
        {x: -x, y},
      ];
    case 'cross': {
      const arm = x * CROSS_ARM_RATIO;
      return [
        {x, y: arm},
        {x: arm, y: arm},
        {x: arm, y},
        {x: -arm, y},
        {x: -arm, y: arm},
        {x: -x, y: arm},
      ];
    }
  }
}

function defineShape(label: string, kind: OutlineKind, lengthFt: number, widthFt: number): ShapeSpec {
  const half = createHalfOutline(kind, lengthFt / 2, widthFt / 2);
  const otherHalf = half.filter(({y}) => y > 0).map(({x, y}) => ({x, y: -y}));
  return {label, kind, lengthFt, widthFt, outline: [...half, ...otherHalf.reverse()]};
}

export const SHAPE_SPECS: Record<BunkerShape, ShapeSpec> = {
  snakeBeam: defineShape('Snake beam', 'bar', 10, 2),
  mediumDorito: defineShape('Medium dorito', 'triangle', 6, 6.5),
  smallDorito: defineShape('Small dorito', 'triangle', 4.5, 5),
  cake: defineShape('Cake', 'wedge', 4, 4),
  can: defineShape('Can', 'circle', 4, 4),
  tree: defineShape('Tree', 'circle', 3.5, 3.5),
  temple: defineShape('Temple', 'rectangle', 5, 5),
  mayaTemple: defineShape('Maya temple', 'rectangle', 5, 5),
  brick: defineShape('Brick', 'rectangle', 3.5, 8),
  giantBrick: defineShape('Giant brick', 'rectangle', 5, 10),
  wing: defineShape('Wing', 'rectangle', 3, 7.5),
  giantWing: defineShape('Giant wing', 'rectangle', 5.5, 5.5),
  miniW: defineShape('Mini W', 'bar', 7, 2),
  giantPlus: defineShape('Giant plus', 'cross', 11, 11),
};
