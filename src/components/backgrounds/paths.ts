// Builders of SVG path data. Closed shapes run clockwise, so that overlapping shapes of one path merge.

export type Vertex = readonly [x: number, y: number];

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({length: count}, (_, index) => drawShape(index)).join('');
}

function formatVertex([x, y]: Vertex): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function drawLine(...vertices: Vertex[]): string {
  return `M${vertices.map(formatVertex).join('L')}`;
}

export function drawPolygon(...vertices: Vertex[]): string {
  return `${drawLine(...vertices)}Z`;
}

/** Joins the midpoints of the polygon's edges with curves, using each vertex as a control point. */
export function drawRoundedPolygon(vertices: Vertex[]): string {
  const midpoints = vertices.map((vertex, index) => {
    const nextVertex = vertices[(index + 1) % vertices.length] ?? vertex;
    return formatVertex([(vertex[0] + nextVertex[0]) / 2, (vertex[1] + nextVertex[1]) / 2]);
  });
  const curves = vertices.map((vertex, index) => `Q${formatVertex(vertex)} ${midpoints[index]}`);
  return `M${midpoints.at(-1)}${curves.join('')}Z`;
}

export function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `${drawLine([x - radius, y])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Draws a rectangle with fully rounded ends. (`x`, `y`) is its top left corner. */
export function drawCapsule(x: number, y: number, width: number, height: number): string {
  const diameter = Math.min(width, height);
  const radius = diameter / 2;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `h${width - diameter}${arc} ${radius} ${radius}`,
    `v${height - diameter}${arc} ${-radius} ${radius}`,
    `h${diameter - width}${arc} ${-radius} ${-radius}`,
    `v${diameter - height}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

/** Returns the vertex at `distance` from (`x`, `y`), at `angleDegrees` clockwise from the right. */
export function getPolarVertex(x: number, y: number, distance: number, angleDegrees: number): Vertex {
  const angle = (angleDegrees * Math.PI) / 180;
  return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
}

/** Returns a pseudo-random number in 0-1 that depends only on `seed`. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7 + 1) * 1000) % 1;
}
