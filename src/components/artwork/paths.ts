// SVG path builders. Artwork passes path strings to Skia and never calls the Skia object, so the
// same components render on a Canvas and in the headless image generator.

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Concatenates `buildSegment` for each value from `start` to `end` at intervals of `step`. */
export function repeatSegment(
  start: number,
  end: number,
  step: number,
  buildSegment: (value: number, index: number) => string,
): string {
  const segmentCount = Math.floor((end - start) / step) + 1;
  return Array.from({ length: segmentCount }, (_, index) =>
    buildSegment(start + index * step, index),
  ).join('');
}

export function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function buildRoundedRectPath({ x, y, width, height }: Bounds, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}` +
    `${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}` +
    `${arc} ${radius} ${-radius}Z`
  );
}

export function insetBounds({ x, y, width, height }: Bounds, inset: number): Bounds {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function convertDegreesToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}
