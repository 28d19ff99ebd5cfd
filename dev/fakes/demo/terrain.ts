import { mixColors } from './palettes';
import type { Random } from './random';
import { type Canvas, drawGradientPath, repeatShape, SCENE_HEIGHT, SCENE_WIDTH } from './svg';

export interface RangeOptions {
  layerCount: number;
  /** Baselines of the farthest and the nearest layer. */
  baselineYs: readonly [number, number];
  /** Height of the farthest layer's peaks. */
  amplitude: number;
  /** From 0 (rolling) to about 0.6 (jagged). */
  roughness: number;
  /** How many of the nearest layers are covered with trees. */
  forestLayerCount?: number;
}

/** Returns a fractal height from about -1 to 1 for each horizontal position. */
function createProfile(random: Random, roughness: number): (x: number) => number {
  const octaves = Array.from({ length: 7 }, (_, index) => ({
    frequency: random(0.0035, 0.0055) * 2.05 ** index,
    phase: random(0, 2 * Math.PI),
    weight: roughness ** index * 0.6,
  }));
  // A triangle wave has the sharp crests of rock; a sine wave, the round ones of soil and sand.
  const computeWave = (angle: number) =>
    roughness > 0.4 ? Math.asin(Math.sin(angle)) / 1.4 : Math.sin(angle);
  return (x) =>
    octaves.reduce(
      (sum, { frequency, phase, weight }) => sum + computeWave(x * frequency + phase) * weight,
      0,
    );
}

export function drawPine(
  random: Random,
  x: number,
  baseY: number,
  height: number,
  color: string,
): string {
  const tierCount = height > 120 ? 22 : 8;
  const branches = repeatShape(tierCount, (index) => {
    const fraction = (index + 1) / tierCount;
    const y = baseY - height * (1 - fraction * 0.92);
    const computeReach = () => height * fraction * random(0.12, 0.22);
    const topY = Math.max(baseY - height, y - (height * 2.6) / tierCount);
    return `M${x} ${topY}Q${x} ${y - height * 0.04} ${x + computeReach()} ${y}L${x} ${y - height * 0.015}L${x - computeReach()} ${y}Q${x} ${y - height * 0.04} ${x} ${topY}`;
  });
  return `<path d="${branches}" fill="${color}"/><path d="M${x} ${baseY - height * 0.85}V${baseY + 8}" stroke="${color}" stroke-width="${height / 55}"/>`;
}

/** Draws ridges from back to front. Each fades into the haze of the valley below it. */
export function drawRange(canvas: Canvas, options: RangeOptions): string {
  const { random, palette } = canvas;
  const {
    layerCount,
    baselineYs: [farY, nearY],
    forestLayerCount = 0,
  } = options;
  return repeatShape(layerCount, (index) => {
    const nearness = index / (layerCount - 1);
    const baselineY = farY + (nearY - farY) * nearness ** 1.3;
    const amplitude = options.amplitude * (1 - nearness * 0.55);
    const getHeight = createProfile(random, options.roughness);
    const getY = (x: number) => baselineY - amplitude * (0.5 + getHeight(x) * 0.75);
    const color = mixColors(palette.far, palette.near, nearness ** 1.15);
    const haze = mixColors(color, palette.sky[2], 0.62 - nearness * 0.55);
    const outline = repeatShape(SCENE_WIDTH / 4 + 1, (step) => `L${step * 4} ${getY(step * 4)}`);
    const pathData = `M0 ${SCENE_HEIGHT}${outline}V${SCENE_HEIGHT}Z`;
    const treeCount = index >= layerCount - forestLayerCount ? 210 - nearness * 150 : 0;
    const trees = repeatShape(treeCount, () => {
      const x = random(0, SCENE_WIDTH);
      return drawPine(random, x, getY(x) + 12, random(0.5, 1) * (25 + nearness ** 3 * 130), color);
    });
    const gradientYs = [baselineY - amplitude * 0.8, baselineY + 110] as const;
    return trees + drawGradientPath(canvas, pathData, gradientYs, [color, haze]);
  });
}

/** Draws three rows of buildings that stand on the horizon. */
export function drawSkyline(canvas: Canvas): string {
  const { random, palette, horizonY } = canvas;
  return repeatShape(3, (rowIndex) => {
    const color = mixColors(palette.far, palette.near, 0.1 + rowIndex * 0.42);
    return repeatShape(24, (index) => {
      const x = index * 52 + random(-30, 10);
      const width = random(34, 66);
      const centrality = 1 - Math.abs(x / SCENE_WIDTH - 0.5) * 1.5;
      const height = 30 + random(0.25, 1) ** 2 * centrality * (440 - rowIndex * 90);
      const topY = horizonY - height;
      const spire =
        height > 220
          ? `M${x + 8} ${topY}v-14h${width / 2 - 10}l2-50l2 50h${width / 2 - 10}v14Z`
          : '';
      const windows = repeatShape((rowIndex * height) / 5, () => {
        const windowX = x + 5 + Math.floor(random(0, (width - 12) / 8)) * 8;
        const windowY = topY + 8 + Math.floor(random(0, (height - 16) / 11)) * 11;
        return `<rect x="${windowX}" y="${windowY}" width="4" height="5" fill="#ffd98e" opacity="${random(0.25, 1)}"/>`;
      });
      const outline = `M${x} ${horizonY}V${topY}h${width}V${horizonY}Z${spire}`;
      const colors = [color, mixColors(color, palette.sky[2], 0.25)];
      return drawGradientPath(canvas, outline, [topY, horizonY], colors) + windows;
    });
  });
}
