import {createFlow, createSway, createZoom} from './motions';
import {drawCircle, drawRoundedPolygon, getNoise, getPolarVertex, repeatShape} from './paths';
import type {PatternLayer} from './patternLayer';

const SPLAT_ARM_COUNT = 11;

function drawStreams(seed: number, radius: number): string {
  return repeatShape(8, streamIndex =>
    repeatShape(11, ballIndex => {
      const distance = (ballIndex + getNoise(seed * 8 + streamIndex)) * 24;
      return drawCircle(...getPolarVertex(100 + streamIndex * 72 + seed * 24, -30, distance, 125), radius);
    }),
  );
}

/** Draws a hit: a disc with arms of random length, and a droplet beyond every second arm. */
function drawSplat(x: number, y: number, radius: number): string {
  const arms = Array.from({length: SPLAT_ARM_COUNT}, (_, index) => ({
    angle: ((index + getNoise(y + index) * 0.35) * 360) / SPLAT_ARM_COUNT,
    length: radius * (1.2 + getNoise(x + index) ** 2 * 0.95),
  }));
  const outline = arms.flatMap(({angle, length}) => [
    getPolarVertex(x, y, radius * 0.85, angle - 7),
    getPolarVertex(x, y, length, angle - 6),
    getPolarVertex(x, y, length, angle + 6),
    getPolarVertex(x, y, radius * 0.85, angle + 7),
  ]);
  const droplets = arms
    .filter((_, index) => index % 2 === 0)
    .map(({angle, length}) =>
      drawCircle(...getPolarVertex(x, y, length * 1.2, angle), Math.ceil(length / 18)),
    );
  return [drawRoundedPolygon(outline), ...droplets].join('');
}

/** Draws a sheet of paint whose lower edge alternates between drips and the arches that join them. */
function drawDrips(seed: number, dripWidth: number, maxLength: number): string {
  const arc = `a${dripWidth / 2} ${dripWidth / 2} 0 0`;
  const lowerEdge = repeatShape(Math.ceil(270 / dripWidth), index => {
    const archY = Math.round(14 + getNoise(seed - index) * 22);
    const tipY = Math.round(42 + getNoise(seed + index) ** 1.5 * maxLength);
    return `V${tipY}${arc} 1 ${-dripWidth} 0V${archY}${arc} 0 ${-dripWidth} 0`;
  });
  return `M510 -30${lowerEdge}V-30Z`;
}

function drawPaintball(x: number, y: number, radius: number): string {
  const [highlightX, highlightY] = getPolarVertex(x, y, radius * 0.78, 185);
  const chord = radius * 0.7;
  // The highlight runs anticlockwise, which cuts it out of the ball.
  const highlight = `M${highlightX} ${highlightY}q${chord * 0.35} ${-chord * 0.65} ${chord} ${-chord}q${-chord * 0.9} ${chord * 0.1} ${-chord} ${chord}Z`;
  return drawCircle(x, y, radius) + highlight;
}

function drawPaintballRow(y: number, radius: number, offsetX: number): string {
  return repeatShape(8, index =>
    drawPaintball(
      offsetX + index * 66,
      y + getNoise(y + index) * 18,
      Math.round(radius * (0.7 + getNoise(y - index) * 0.4)),
    ),
  );
}

export const STREAMS: PatternLayer[] = [
  {path: drawStreams(0, 3.6), createMotion: createFlow(-21, 30, 5, 0.2)},
  {path: drawStreams(1, 2.6), createMotion: createFlow(-21, 30, 7, 0.5)},
  {path: drawStreams(2, 1.8), createMotion: createFlow(-21, 30, 9, 0.75)},
];

export const SPLATTER: PatternLayer[] = [
  {
    path: drawSplat(300, 96, 20) + drawSplat(468, 132, 16) + drawSplat(170, 20, 26),
    opacity: 0.7,
    createMotion: createZoom(1.05, 9),
  },
  {path: drawSplat(412, 42, 38) + drawSplat(268, 22, 12), createMotion: createZoom(1.12, 6)},
];

export const DRIPS: PatternLayer[] = [
  {path: drawDrips(40, 13, 110), opacity: 0.45, createMotion: createSway(0, 16, 11)},
  {path: drawDrips(7, 18, 76), createMotion: createSway(0, 22, 8)},
];

export const HOPPER: PatternLayer[] = [
  {path: drawPaintballRow(8, 25, -4), createMotion: createSway(-14, 6, 7)},
  {path: drawPaintballRow(60, 20, 28), opacity: 0.85, createMotion: createSway(14, 6, 9)},
  {path: drawPaintballRow(108, 14, -2), opacity: 0.75, createMotion: createSway(-10, 8, 6)},
];
