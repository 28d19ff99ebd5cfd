import sharp from 'sharp';
import { expect, test } from 'vitest';
import { auditAppearance } from './audit';

const bounds = { left: 0, top: 0, right: 10, bottom: 10 };

async function auditOnWhite(measurements: object): Promise<string[]> {
  const screenshot = await sharp({
    create: { width: 20, height: 20, channels: 3, background: '#fff' },
  })
    .png()
    .toBuffer();
  return auditAppearance({ width: 10, texts: [], controls: [], ...measurements }, screenshot);
}

test('text is reported below a contrast of 4.5, its opacity included', async () => {
  const texts = [
    { content: 'Passes', color: [118, 118, 118], opacity: 1, bounds },
    { content: 'Pale', color: [119, 119, 119], opacity: 1, bounds },
    { content: 'Faded', color: [0, 0, 0], opacity: 0.4, bounds },
  ];
  expect(await auditOnWhite({ texts })).toEqual([
    'contrast 4.48 of text "Pale"',
    'contrast 2.85 of text "Faded"',
  ]);
});

test('a control is reported below 44 points, and without a role', async () => {
  const controls = [
    { name: 'Passes', hasRole: true, width: 44, height: 44 },
    { name: 'Short', hasRole: true, width: 90, height: 43 },
    { name: 'Plain', hasRole: false, width: 44, height: 44 },
  ];
  expect(await auditOnWhite({ controls })).toEqual([
    'touch target 90x43 of "Short"',
    'no role on "Plain"',
  ]);
});
