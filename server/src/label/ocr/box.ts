export interface Point {
  x: number;
  y: number;
}

/** A rotated rectangle centred on (x, y), in photo pixels. */
export interface Box extends Point {
  /** The extent along the reading direction. */
  length: number;
  /** The extent across the reading direction: about the size of one character. */
  thickness: number;
  /** The reading direction in radians: 0 is left to right, π/2 is top to bottom. */
  angle: number;
  /** How far across the line its ends lie from its middle, when it is curved. */
  bend?: number;
}

export const QUARTER_TURN = Math.PI / 2;

/** Converts an offset from the centre of `box`, along and across it, to a photo position. */
export function toPhotoPoint(box: Box, along: number, across: number): Point {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return { x: box.x + along * cos - across * sin, y: box.y + along * sin + across * cos };
}

/** The inverse of `toPhotoPoint`. */
export function toBoxOffset(box: Box, point: Point): { along: number; across: number } {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const deltaX = point.x - box.x;
  const deltaY = point.y - box.y;
  return { along: deltaX * cos + deltaY * sin, across: deltaY * cos - deltaX * sin };
}

export function getCorners(box: Box): Point[] {
  return [-0.5, 0.5].flatMap((along) =>
    [-0.5, 0.5].map((across) => toPhotoPoint(box, along * box.length, across * box.thickness)),
  );
}

export function getArea(box: Box): number {
  return box.length * box.thickness;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function isVertical(box: Box): boolean {
  return Math.abs(Math.sin(box.angle)) > Math.SQRT1_2;
}

/** Returns the smallest box at `angle` that contains `points`. */
export function enclosePoints(points: Point[], angle: number): Box {
  const axes: Box = { x: 0, y: 0, length: 0, thickness: 0, angle };
  let [minAlong, maxAlong, minAcross, maxAcross] = [Infinity, -Infinity, Infinity, -Infinity];
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  for (const { x, y } of points) {
    const along = x * cos + y * sin;
    const across = y * cos - x * sin;
    minAlong = Math.min(minAlong, along);
    maxAlong = Math.max(maxAlong, along);
    minAcross = Math.min(minAcross, across);
    maxAcross = Math.max(maxAcross, across);
  }
  const center = toPhotoPoint(axes, (minAlong + maxAlong) / 2, (minAcross + maxAcross) / 2);
  return { ...center, length: maxAlong - minAlong, thickness: maxAcross - minAcross, angle };
}

export function encloseBoxes(boxes: Box[], angle: number): Box {
  return enclosePoints(boxes.flatMap(getCorners), angle);
}

/** Returns the same rectangle, read along its other axis: rightwards or downwards. */
export function transposeBox(box: Box): Box {
  const angle = box.angle + (isVertical(box) ? -QUARTER_TURN : QUARTER_TURN);
  return { ...box, length: box.thickness, thickness: box.length, angle, bend: 0 };
}

/** Returns the same rectangle, read from its other end. */
export function reverseBox(box: Box): Box {
  return { ...box, angle: box.angle + Math.PI, bend: -(box.bend ?? 0) };
}

export function padBox(box: Box, padding: number): Box {
  return { ...box, length: box.length + 2 * padding, thickness: box.thickness + 2 * padding };
}

/** Returns the fraction of `inner` that lies within `outer`. Exact when their edges are parallel. */
export function getCoveredFraction(inner: Box, outer: Box): number {
  const aligned = encloseBoxes([inner], outer.angle);
  const { along, across } = toBoxOffset(outer, aligned);
  const getOverlap = (offset: number, innerSize: number, outerSize: number) =>
    Math.max(0, Math.min(innerSize, outerSize, (innerSize + outerSize) / 2 - Math.abs(offset)));
  const overlapArea =
    getOverlap(along, aligned.length, outer.length) *
    getOverlap(across, aligned.thickness, outer.thickness);
  return overlapArea / getArea(aligned);
}

/** Returns 1 for identical rectangles and 0 for disjoint ones. */
export function getSimilarity(first: Box, second: Box): number {
  return Math.min(getCoveredFraction(first, second), getCoveredFraction(second, first));
}
