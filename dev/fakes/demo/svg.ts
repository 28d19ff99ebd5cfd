import type { Palette } from './palettes';
import type { Random } from './random';

export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 900;

/** What every layer of one picture shares. Coordinates are in pixels from the top left corner. */
export interface Canvas {
  random: Random;
  palette: Palette;
  horizonY: number;
  sunX: number;
  /** Returns an element id that is unique within the picture. */
  createId(): string;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: Math.round(count) }, (_, index) => drawShape(index)).join('');
}

/** Fills `pathData` with `colors`, spaced evenly from `topY` to `bottomY`. */
export function drawGradientPath(
  canvas: Canvas,
  pathData: string,
  [topY, bottomY]: readonly [number, number],
  colors: readonly string[],
): string {
  const id = canvas.createId();
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x2="0" y1="${topY}" y2="${bottomY}">${stops.join('')}</linearGradient>
    <path d="${pathData}" fill="url(#${id})"/>`;
}

/** Path data for everything below `topY`. */
export function traceBand(topY: number): string {
  return `M0 ${topY}H${SCENE_WIDTH}V${SCENE_HEIGHT}H0Z`;
}

/**
 * Fractal noise in `color`, fading in from `topY` and out towards `bottomY`. `frequency` is the
 * horizontal and the vertical base frequency: a higher vertical one gives streaks.
 */
export function drawNoise(
  canvas: Canvas,
  [topY, bottomY]: readonly [number, number],
  { color, frequency, opacity }: { color: string; frequency: string; opacity: number },
): string {
  const id = canvas.createId();
  const bounds = `y="${topY}" width="${SCENE_WIDTH}" height="${bottomY - topY}"`;
  return `<filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="${Math.round(canvas.random(1, 999))}"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 4 -1.95"/>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter>
    <linearGradient id="${id}-fade" x2="0" y2="1">
      <stop stop-color="${color}" stop-opacity="0"/><stop offset=".45" stop-color="${color}" stop-opacity="${opacity}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </linearGradient>
    <rect ${bounds} fill="url(#${id}-fade)" filter="url(#${id})"/>`;
}
