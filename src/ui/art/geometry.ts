export type Point = { x: number; y: number };

/** `angle` is in degrees, clockwise from straight up, around the origin. */
export function getPolarPoint(radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Two half arcs, because a single SVG arc cannot span a full turn. */
export function createArcPath(radius: number, startAngle: number, endAngle: number): string {
  const [start, middle, end] = [startAngle, (startAngle + endAngle) / 2, endAngle].map((angle) =>
    formatPoint(getPolarPoint(radius, angle)),
  );
  return `M${start}A${radius} ${radius} 0 0 1 ${middle}A${radius} ${radius} 0 0 1 ${end}`;
}

/** A full turn gives a disc without a radius line. */
export function createSectorPath(radius: number, startAngle: number, endAngle: number): string {
  return `${createArcPath(radius, startAngle, endAngle)}${endAngle - startAngle >= 360 ? '' : 'L0 0'}Z`;
}

/** `count` angles at equal intervals, starting at `offset`. */
export function listAngles(count: number, offset = 0): number[] {
  return Array.from({ length: count }, (_, index) => offset + (index * 360) / count);
}
