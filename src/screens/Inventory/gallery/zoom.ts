export const MAX_ZOOM_SCALE = 4;

export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** A scale about the centre of the viewport, followed by a translation of x and y. */
export interface ZoomTransform extends Point {
  scale: number;
}

/** The touches before and after one move, relative to the centre of the viewport. */
interface TouchMove {
  previous: Point[];
  current: Point[];
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function calculateCentroid(touches: Point[], axis: keyof Point): number {
  return touches.reduce((sum, touch) => sum + touch[axis], 0) / touches.length;
}

/** Returns 1 for a single touch, which therefore only pans. */
function calculateSpan([first, second]: Point[]): number {
  return first && second ? Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1) : 1;
}

/** Keeps the point of the photo that is between the touches there, within the photo's edges. */
export function applyTouchMove(
  transform: ZoomTransform,
  { previous, current }: TouchMove,
  { photo, viewport }: { photo: Size; viewport: Size },
): ZoomTransform {
  const spanRatio = calculateSpan(current) / calculateSpan(previous);
  const scale = clampValue(transform.scale * spanRatio, 1, MAX_ZOOM_SCALE);

  function calculateOffset(axis: keyof Point, dimension: keyof Size): number {
    const photoPosition = (calculateCentroid(previous, axis) - transform[axis]) / transform.scale;
    const offset = calculateCentroid(current, axis) - photoPosition * scale;
    const overflow = (photo[dimension] * scale - viewport[dimension]) / 2;
    return overflow > 0 ? clampValue(offset, -overflow, overflow) : 0;
  }

  return { scale, x: calculateOffset('x', 'width'), y: calculateOffset('y', 'height') };
}
