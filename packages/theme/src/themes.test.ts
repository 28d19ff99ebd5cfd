import { describe, expect, it } from 'vitest';
import { darkTheme, lightTheme, mediaTheme } from './themes';

function parseColor(color: string): number[] {
  if (!color.startsWith('#')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((digits) => parseInt(digits, 16)), 1];
}

function blendColors(color: string, backdrop: string): string {
  const [top, bottom] = [parseColor(color), parseColor(backdrop)];
  const channels = [0, 1, 2].map((index) => top[index] * top[3] + bottom[index] * (1 - top[3]));
  return `rgba(${channels.join(', ')}, 1)`;
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = parseColor(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectContrast(foregrounds: string[], backgrounds: string[], minimumRatio: number) {
  for (const foreground of foregrounds) {
    for (const background of backgrounds) {
      const values = [foreground, background].map((color) => getLuminance(color) + 0.05);
      const ratio = Math.max(...values) / Math.min(...values);
      expect(ratio, `${foreground} on ${background}`).toBeGreaterThanOrEqual(minimumRatio);
    }
  }
}

describe.each(Object.entries({ lightTheme, darkTheme, mediaTheme }))('%s', (_name, theme) => {
  const { colors } = theme;
  const tones = Object.values(theme.tones);
  const cards = colors.pageGradient.map((stop) => blendColors(colors.card, stop));
  const surfaces = [colors.page, ...colors.pageGradient, ...cards, colors.surface, colors.inset];

  it('keeps all text readable on every surface', () => {
    const toneColors = tones.map((tone) => tone.foreground);
    const textColors = [colors.text, colors.textSecondary, colors.textMuted, ...toneColors];
    expectContrast(textColors, [...surfaces, colors.raised], 4.5);
  });

  it('keeps text readable on each tint', () => {
    for (const { foreground, background } of tones) {
      expectContrast([foreground, colors.text, colors.textSecondary], [background], 4.5);
    }
  });

  it('keeps labels readable on filled buttons and over a white photo', () => {
    const fills = [colors.primary, colors.destructive, blendColors(colors.overlay, '#FFFFFF')];
    expectContrast([colors.onFill], fills, 4.5);
  });

  it('keeps bars, rings and outlines visible on a card', () => {
    const graphics = [...tones.map((tone) => tone.graphic), theme.chart.bar, colors.outline];
    expectContrast(graphics, cards, 3);
  });
});
