import {createSway, createZoom} from './motions';
import {drawCapsule, drawCircle, drawLine, drawPolygon, getPolarVertex, repeatShape} from './paths';
import type {PatternLayer} from './patternLayer';

function drawMesh(cellSize: number): string {
  return repeatShape(Math.ceil(780 / cellSize), index => {
    const x = index * cellSize - 260;
    return drawLine([x, -30], [x + 230, 200]) + drawLine([x + 230, -30], [x, 200]);
  });
}

/** Draws the three faces of the bunker from above, with a seam between them. */
function drawDorito(x: number, y: number, radius: number, rotationDegrees: number): string {
  return repeatShape(3, faceIndex => {
    const angle = rotationDegrees + faceIndex * 120;
    const apex = getPolarVertex(x, y, 2, angle + 60);
    return drawPolygon(
      apex,
      getPolarVertex(...apex, radius, angle),
      getPolarVertex(...apex, radius, angle + 120),
    );
  });
}

/** Draws a row of beams with a can after each. */
function drawSnake(offsetX: number, y: number, thickness: number): string {
  return repeatShape(Math.ceil(80 / thickness), index => {
    const x = offsetX + index * thickness * 7.5;
    return (
      drawCapsule(x, y, thickness * 5, thickness) +
      drawCircle(x + thickness * 6.25, y + thickness / 2, thickness * 0.875)
    );
  });
}

function drawCrosshair(x: number, y: number, radius: number): string {
  const ticks = repeatShape(4, index =>
    drawLine(getPolarVertex(x, y, radius * 0.5, index * 90), getPolarVertex(x, y, radius * 1.4, index * 90)),
  );
  return drawCircle(x, y, radius) + drawCircle(x, y, 1.5) + ticks;
}

function drawLanes(): string {
  return repeatShape(7, laneIndex =>
    repeatShape(20, dashIndex => {
      const angle = 104 + laneIndex * 11;
      return drawLine(
        getPolarVertex(510, -30, dashIndex * 24, angle),
        getPolarVertex(510, -30, dashIndex * 24 + 11, angle),
      );
    }),
  );
}

function drawSoundWaves(firstRadius: number): string {
  return repeatShape(10, index => drawCircle(480, -10, firstRadius + index * 44));
}

export const NETTING: PatternLayer[] = [
  {path: drawMesh(28), strokeWidth: 2, createMotion: createSway(-24, 8, 9)},
];

export const DORITOS: PatternLayer[] = [
  {
    path:
      drawDorito(330, 30, 32, 20) +
      drawDorito(462, 128, 30, -10) +
      drawDorito(226, 84, 24, 50) +
      drawDorito(150, 26, 28, 5),
    opacity: 0.7,
    createMotion: createSway(12, 8, 10),
  },
  {
    path: drawDorito(420, 54, 58, -80) + drawDorito(338, 112, 28, -45) + drawDorito(252, 18, 22, -90),
    createMotion: createSway(-18, 6, 7),
  },
];

export const SNAKE: PatternLayer[] = [
  {path: drawSnake(-6, 14, 20), createMotion: createSway(-28, 0, 8)},
  {path: drawSnake(-70, 64, 16), opacity: 0.85, createMotion: createSway(28, 0, 10)},
  {path: drawSnake(-20, 108, 12), opacity: 0.75, createMotion: createSway(-22, 0, 12)},
];

export const LANES: PatternLayer[] = [
  {path: drawLanes(), strokeWidth: 2, opacity: 0.8, createMotion: createZoom(1.12, 8)},
  {
    path: drawCrosshair(398, 52, 30) + drawCrosshair(246, 36, 15),
    strokeWidth: 4,
    createMotion: createSway(-26, 12, 7),
  },
];

export const HORN: PatternLayer[] = [
  {path: drawSoundWaves(40), strokeWidth: 6, createMotion: createZoom(1.1, 6)},
  {path: drawSoundWaves(62), strokeWidth: 2, createMotion: createZoom(1.08, 6)},
];
