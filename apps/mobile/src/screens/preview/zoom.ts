export interface Size {
  width: number;
  height: number;
}

/** Relative to the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The image is scaled about its centre, which is then at `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Multiplies the scale by `factor`, keeping the part of the image at `focus` where it is. */
export function scaleAround(zoom: Zoom, factor: number, focus: Point): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
  };
}

/** Keeps the edges of an image that is fitted to `viewport` from being dragged into it. */
export function constrainZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  const fittedScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, image.width * fittedScale * scale - viewport.width) / 2;
  const maxY = Math.max(0, image.height * fittedScale * scale - viewport.height) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
