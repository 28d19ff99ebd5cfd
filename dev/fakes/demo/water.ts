import { mixColors } from './palettes';
import {
  type Canvas,
  drawGradientPath,
  drawNoise,
  repeatShape,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  traceBand,
} from './svg';

/** Draws `scenery` above the horizon, and its rippled reflection below. */
export function drawWithReflection(canvas: Canvas, scenery: string): string {
  const { palette, horizonY } = canvas;
  const id = canvas.createId();
  const tint = [`${palette.sky[2]}40`, `${mixColors(palette.sky[0], palette.near, 0.5)}c0`];
  return `<clipPath id="${id}-clip"><rect width="${SCENE_WIDTH}" height="${horizonY + 1}"/></clipPath>
    <filter id="${id}-blur" x="0" y="0" width="1" height="1"><feGaussianBlur stdDeviation="2 5"/></filter>
    <rect width="100%" height="100%" fill="${palette.far}"/>
    <g id="${id}" clip-path="url(#${id}-clip)">${scenery}</g>
    <use href="#${id}" transform="translate(0 ${horizonY * 2}) scale(1 -1)" filter="url(#${id}-blur)"/>
    ${drawGradientPath(canvas, traceBand(horizonY), [horizonY, SCENE_HEIGHT], tint)}
    ${drawNoise(canvas, [horizonY - 20, SCENE_HEIGHT + 100], { color: palette.sky[2], frequency: '0.005 0.16', opacity: 0.3 })}`;
}

/** Open water, with the sun's glitter widening towards the viewer. */
export function drawSea(canvas: Canvas): string {
  const { random, palette, horizonY, sunX } = canvas;
  const colors = [
    mixColors(palette.far, palette.sky[0], 0.35),
    mixColors(palette.sky[0], palette.near, 0.55),
  ];
  const glitter = repeatShape(420, () => {
    const nearness = random(0, 1) ** 2;
    const x = sunX + (random(-1, 1) + random(-1, 1)) * (35 + nearness * 130);
    return `<ellipse cx="${x}" cy="${horizonY + 2 + nearness * (SCENE_HEIGHT - horizonY)}" rx="${random(4, 16 + nearness * 30)}" ry="${0.6 + nearness * 1.4}" fill="${palette.light}" opacity="${random(0.15, 0.8) * (1 - nearness * 0.6)}"/>`;
  });
  const waves = drawNoise(canvas, [horizonY, SCENE_HEIGHT + 200], {
    color: palette.sky[1],
    frequency: '0.008 0.11',
    opacity: 0.6,
  });
  return (
    drawGradientPath(canvas, traceBand(horizonY), [horizonY, SCENE_HEIGHT], colors) +
    waves +
    glitter
  );
}

export function drawSailboat({ random, palette, horizonY, sunX }: Canvas): string {
  return `<g transform="translate(${SCENE_WIDTH - sunX} ${horizonY + random(70, 130)}) scale(${random(1, 1.5)})">
    <ellipse cy="14" rx="58" ry="5" fill="${palette.near}" opacity=".35"/>
    <path d="M-2-8V-140Q-22-60-52-8Z" fill="${palette.light}"/>
    <path d="M3-8V-122Q42-60 44-8Z" fill="${mixColors(palette.light, palette.far, 0.35)}"/>
    <path d="M-54-3H56L40 12H-44ZM-1 0V-144H2V0Z" fill="${palette.near}"/>
  </g>`;
}

/** A headland with a lighthouse, on the side opposite the sun. */
export function drawHeadland(canvas: Canvas): string {
  const { random, palette, horizonY, sunX } = canvas;
  const topY = horizonY - 40;
  const cliff = repeatShape(
    26,
    (index) => `L${400 + index * 9 + random(-12, 12)} ${topY + 8 + index * 8}`,
  );
  const outline = `M0 ${topY - 30}Q200 ${topY - 20} 390 ${topY}${cliff}Q380 ${topY + 290} 0 ${topY + 330}Z`;
  const colors = [mixColors(palette.near, palette.far, 0.3), palette.near];
  return `<g transform="${sunX < SCENE_WIDTH / 2 ? `translate(${SCENE_WIDTH}) scale(-1 1)` : ''}">
    <g transform="translate(330 ${topY})">
      <path d="M-24 0L-15-150H15L24 0Z" fill="${mixColors(palette.light, palette.far, 0.2)}"/>
      <path d="M-22-35L-20-65H20L22-35ZM-18-95L-16-125H16L18-95Z" fill="#c7423a"/>
      <path d="M-11-152V-176H11V-152Z" fill="#ffe9a8"/>
      <path d="M-22-148V-155H22V-148ZM-16-175L0-193L16-175ZM-90 0V-32L-60-52L-28-32V0Z" fill="${palette.near}"/>
    </g>
    ${drawGradientPath(canvas, outline, [topY, topY + 200], colors)}
  </g>`;
}
