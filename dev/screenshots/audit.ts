import axe from 'axe-core';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import type { ScreenMeasurements, TextMeasurement } from '../web/client/phone/measure-screen';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_TARGET_SIZE = 44;
const LABEL_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

type Color = readonly number[];

function computeLuminance(color: Color): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = (color[index] ?? 0) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

/**
 * Measures against the rendered pixels, because CSS does not tell what is behind text on
 * translucent cards, gradients and photos. Glyphs cover less than half of their line box, so its
 * median pixel is the background.
 */
function computeContrastRatio(
  text: TextMeasurement,
  getPixel: (x: number, y: number) => Color,
): number {
  const { left, top, right, bottom } = text.bounds;
  const pixels: { color: Color; luminance: number }[] = [];
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const color = getPixel(x, y);
      pixels.push({ color, luminance: computeLuminance(color) });
    }
  }
  const background = pixels.sort((first, second) => first.luminance - second.luminance)[
    pixels.length >> 1
  ];
  if (!background) return Infinity;
  const foreground = background.color.map(
    (channel, index) => channel + ((text.color[index] ?? 0) - channel) * text.opacity,
  );
  const luminances = [computeLuminance(foreground), background.luminance];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Resolves to one line for each low contrast, small touch target and control without a role. */
export async function auditAppearance(
  measurements: ScreenMeasurements,
  screenshot: Buffer,
): Promise<string[]> {
  const { data, info } = await sharp(screenshot)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixelRatio = info.width / measurements.width;
  const getPixel = (x: number, y: number) => {
    const offset = (Math.floor(y * pixelRatio) * info.width + Math.floor(x * pixelRatio)) * 3;
    return [...data.subarray(offset, offset + 3)];
  };
  const contrastProblems = measurements.texts.flatMap((text) => {
    const ratio = computeContrastRatio(text, getPixel);
    return ratio < MIN_CONTRAST_RATIO
      ? [`contrast ${ratio.toFixed(2)} of text "${text.content}"`]
      : [];
  });
  const targetProblems = measurements.controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `touch target ${width}x${height} of "${name}"`);
  const roleProblems = measurements.controls
    .filter(({ hasRole }) => !hasRole)
    .map(({ name }) => `no role on "${name}"`);
  return [...contrastProblems, ...targetProblems, ...roleProblems];
}

/** Resolves to one line for each control, dialog or image without an accessible name. */
export async function auditLabels(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ runOnly: LABEL_RULES, resultTypes: ['violations'] })})`,
  );
  return violations.flatMap(({ help, nodes }) =>
    nodes.map(
      ({ html }) => `${help}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}
