import type { Lens, LensType } from '@portside/core';
import { drawScene } from '../demo/scenes';
import { SCENE_HEIGHT } from '../demo/svg';

const SCENE_INDEX = 7;
/** The point of the scene that every lens is aimed at: the lamp of its lighthouse. */
const SUBJECT = { x: 862, y: 350 };

/** The back cameras of a three-lens iPhone. */
export const LENSES: Record<LensType, Lens> = {
  ultraWide: { type: 'ultraWide', zoomFactor: 0.5 },
  wide: { type: 'wide', zoomFactor: 1 },
  telephoto: { type: 'telephoto', zoomFactor: 3 },
};

/** An SVG document of what a lens sees, upright at 3:4. The ultra-wide lens sees the full height. */
export function drawLensView(lensType: LensType, pixelHeight: number): string {
  const height = (SCENE_HEIGHT * LENSES.ultraWide.zoomFactor) / LENSES[lensType].zoomFactor;
  const width = height * 0.75;
  const top = Math.min(SCENE_HEIGHT - height, SUBJECT.y - height / 4);
  const viewBox = [SUBJECT.x - width / 2, top, width, height].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelHeight * 0.75}" height="${pixelHeight}" viewBox="${viewBox}">${drawScene(SCENE_INDEX)}</svg>`;
}
