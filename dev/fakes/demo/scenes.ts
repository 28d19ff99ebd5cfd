import { PALETTES } from './palettes';
import { createRandom, getCyclic } from './random';
import { drawBalloons, drawBirds, drawSky } from './sky';
import { type Canvas, drawNoise, repeatShape, SCENE_HEIGHT, SCENE_WIDTH } from './svg';
import { drawPine, drawRange, drawSkyline } from './terrain';
import { drawHeadland, drawSailboat, drawSea, drawWithReflection } from './water';

function drawFog(canvas: Canvas): string {
  const { horizonY, palette } = canvas;
  return drawNoise(canvas, [horizonY - 80, horizonY + 260], {
    color: palette.sky[2],
    frequency: '0.002 0.012',
    opacity: 0.55,
  });
}

function drawShore(canvas: Canvas, amplitude: number): string {
  const baselineYs = [canvas.horizonY - amplitude / 5, canvas.horizonY] as const;
  return drawRange(canvas, { layerCount: 3, baselineYs, amplitude, roughness: 0.52 });
}

function drawFramingPines({ random, palette }: Canvas): string {
  return repeatShape(8, (index) => {
    const edgeDistance = Math.floor(index / 2) * 75 + random(0, 40);
    const x = index % 2 === 0 ? edgeDistance : SCENE_WIDTH - edgeDistance;
    return drawPine(
      random,
      x,
      SCENE_HEIGHT + 40,
      random(480, 640) - edgeDistance * 1.2,
      palette.near,
    );
  });
}

function drawLand(
  canvas: Canvas,
  amplitude: number,
  roughness: number,
  forestLayerCount = 0,
): string {
  const baselineYs = [canvas.horizonY, SCENE_HEIGHT] as const;
  const options = { layerCount: 6, baselineYs, amplitude, roughness, forestLayerCount };
  return drawSky(canvas) + drawRange(canvas, options);
}

const SUBJECTS = {
  mountains: (canvas) => drawLand(canvas, 250, 0.54, 1) + drawFog(canvas),
  forest: (canvas) => drawLand(canvas, 130, 0.42, 4) + drawFog(canvas) + drawBirds(canvas),
  hills: (canvas) => drawLand(canvas, 120, 0.2) + drawBirds(canvas),
  balloons: (canvas) => drawLand(canvas, 120, 0.45) + drawFog(canvas) + drawBalloons(canvas),
  lake: (canvas) =>
    drawWithReflection(canvas, drawSky(canvas) + drawShore(canvas, 210)) + drawFramingPines(canvas),
  city: (canvas) => drawWithReflection(canvas, drawSky(canvas) + drawSkyline(canvas)),
  sailboat: (canvas) =>
    drawSky(canvas) + drawShore(canvas, 45) + drawSea(canvas) + drawSailboat(canvas),
  lighthouse: (canvas) =>
    drawSky(canvas) + drawSea(canvas) + drawHeadland(canvas) + drawBirds(canvas),
} satisfies Record<string, (canvas: Canvas) => string>;

/** Ordered so that neighbours in a grid differ in subject and in colour. */
const SCENES: readonly [keyof typeof SUBJECTS, keyof typeof PALETTES][] = [
  ['lake', 'sunset'],
  ['sailboat', 'lagoon'],
  ['forest', 'mist'],
  ['city', 'twilight'],
  ['balloons', 'dawn'],
  ['hills', 'desert'],
  ['mountains', 'noon'],
  ['lighthouse', 'ember'],
  ['lake', 'aurora'],
  ['hills', 'meadow'],
  ['forest', 'autumn'],
  ['sailboat', 'sunset'],
  ['mountains', 'midnight'],
  ['hills', 'lavender'],
  ['lake', 'noon'],
  ['city', 'ember'],
  ['lighthouse', 'lagoon'],
  ['mountains', 'dawn'],
  ['balloons', 'autumn'],
  ['city', 'midnight'],
  ['forest', 'meadow'],
  ['mountains', 'ember'],
  ['lake', 'mist'],
  ['lighthouse', 'twilight'],
  ['balloons', 'desert'],
  ['forest', 'lavender'],
  ['sailboat', 'midnight'],
  ['city', 'dawn'],
];

/** Returns an SVG document. Equal values of `sceneIndex` give equal documents. */
export function drawScene(sceneIndex: number): string {
  const [subject, paletteName] = getCyclic(SCENES, sceneIndex);
  const random = createRandom(sceneIndex);
  let idCount = 0;
  const canvas: Canvas = {
    random,
    palette: PALETTES[paletteName],
    horizonY: Math.round(random(510, 590)),
    sunX: SCENE_WIDTH / 2 + random(110, 260) * (random(0, 1) < 0.5 ? -1 : 1),
    createId: () => `id${idCount++}`,
  };
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">${SUBJECTS[subject](canvas)}</svg>`;
}
