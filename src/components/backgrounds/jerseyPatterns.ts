import {createSway} from './motions';
import {drawPolygon, getNoise, repeatShape} from './paths';
import type {PatternLayer} from './patternLayer';

function drawChevrons(offsetX: number, thickness: number): string {
  return repeatShape(8, index => {
    const x = offsetX + index * 76;
    return drawPolygon(
      [x, -30],
      [x + thickness, -30],
      [x + thickness - 70, 62],
      [x + thickness + 35, 200],
      [x + 35, 200],
      [x - 70, 62],
    );
  });
}

/** Draws wavy stripes that taper at both ends, starting near `y`. */
function drawTigerStripes(offsetX: number, y: number, thickness: number): string {
  return repeatShape(10, index => {
    const length = Math.round(110 + getNoise(offsetX + index) * 60);
    const start = `M${offsetX + index * 52} ${y + Math.round(getNoise(index - offsetX) * 24)}`;
    const rightEdge = `c${thickness - 50} ${length * 0.4} ${thickness - 20} ${length * 0.7} -80 ${length}`;
    const leftEdge = `c${60 - thickness} ${-length * 0.3} ${30 - thickness} ${-length * 0.6} 80 ${-length}`;
    return `${start}${rightEdge}${leftEdge}Z`;
  });
}

export const CHEVRONS: PatternLayer[] = [
  {path: drawChevrons(20, 26), createMotion: createSway(-28, 0, 7)},
  {path: drawChevrons(58, 7), opacity: 0.7, createMotion: createSway(-14, 0, 7)},
];

export const TIGER: PatternLayer[] = [
  {path: drawTigerStripes(70, -50, 17), createMotion: createSway(-20, 6, 8)},
  {path: drawTigerStripes(64, 24, 10), opacity: 0.7, createMotion: createSway(-10, -8, 8)},
];
