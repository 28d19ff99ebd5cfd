import { mixColors } from './palettes';
import {
  type Canvas,
  drawGradientPath,
  drawNoise,
  repeatShape,
  SCENE_WIDTH,
  traceBand,
} from './svg';

function drawSun(canvas: Canvas): string {
  const { palette, random, horizonY, sunX } = canvas;
  const id = canvas.createId();
  const center = `cx="${sunX}" cy="${horizonY * (palette.isNight ? random(0.2, 0.35) : random(0.45, 0.7))}"`;
  const stops = [
    [0, 1],
    [0.07, 0.75],
    [0.25, 0.28],
    [1, 0],
  ].map(
    ([offset, opacity]) =>
      `<stop offset="${offset}" stop-color="${palette.light}" stop-opacity="${opacity}"/>`,
  );
  return `<radialGradient id="${id}">${stops.join('')}</radialGradient>
    <circle ${center} r="${palette.isNight ? 150 : 560}" fill="url(#${id})"/>
    <circle ${center} r="${palette.isNight ? 20 : 32}" fill="${mixColors(palette.light, '#ffffff', 0.7)}"/>`;
}

function drawStars({ random, horizonY }: Canvas): string {
  return repeatShape(520, () => {
    const altitude = random(0, 1);
    return `<circle cx="${random(0, SCENE_WIDTH)}" cy="${horizonY * (1 - altitude)}" r="${0.6 + random(0, 1) ** 6 * 2}" fill="#fff" opacity="${altitude * random(0.4, 1)}"/>`;
  });
}

export function drawSky(canvas: Canvas): string {
  const { palette, horizonY } = canvas;
  const gradient = drawGradientPath(canvas, traceBand(0), [0, horizonY], palette.sky);
  const clouds = drawNoise(canvas, [-80, horizonY], {
    color: palette.light,
    frequency: palette.isNight ? '0.003 0.004' : '0.0022 0.011',
    opacity: palette.isNight ? 0.3 : 0.8,
  });
  return gradient + (palette.isNight ? drawStars(canvas) : '') + clouds + drawSun(canvas);
}

export function drawBirds({ random, palette, horizonY, sunX }: Canvas): string {
  return repeatShape(palette.isNight ? 0 : random(3, 8), () => {
    const position = `${SCENE_WIDTH - sunX + random(-140, 140)} ${horizonY * random(0.25, 0.55)}`;
    return `<path transform="translate(${position}) rotate(${random(-20, 20)}) scale(${random(0.6, 1.2)})" d="M-14-4Q-6-8 0 0Q6-8 14-4Q6-5 0 3Q-6-5-14-4" fill="${palette.near}"/>`;
  });
}

export function drawBalloons({ random, palette, horizonY }: Canvas): string {
  const colors = ['#e8503a', '#f5b335', '#1f8f9e', '#d9467c', '#e8503a'];
  const balloons = colors.map((color, index) => {
    const nearness = (index + 1) / colors.length;
    const x = 230 + ((index * 310) % 760) + random(-50, 50);
    const fill = mixColors(palette.sky[1], color, 0.4 + nearness * 0.6);
    return `<g transform="translate(${x} ${horizonY * random(0.3, 0.75)}) scale(${0.25 + nearness ** 3 * 1.2})">
      <path d="M-12 72C-90 0-62-66 0-66S90 0 12 72Z" fill="${fill}"/>
      <path d="M-7 72C-52 0-38-66 0-66S52 0 7 72Z" fill="${palette.light}"/>
      <path d="M-3 72C-20 0-15-66 0-66S20 0 3 72Z" fill="${fill}"/>
      <path d="M12 72C90 0 62-66 0-66C48-50 52 10 2 72Z" fill="${palette.near}" opacity=".22"/>
      <path d="M-11 72L-7 86H7L11 72M-7 88H7M-6 91H6M-6 93H6" fill="none" stroke="${palette.near}" stroke-width="2.5"/>
    </g>`;
  });
  return balloons.join('');
}
