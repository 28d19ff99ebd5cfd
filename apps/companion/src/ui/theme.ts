import {
  darkTheme,
  durationsMs,
  lightTheme,
  opacities,
  radii,
  sizes,
  spacing,
  typography,
  type Theme,
} from '@portside/theme';

/** `{ tile: { small: 36 } }` with the prefix `--size` and the unit `px` → `--size-tile-small: 36px;` */
function declareVariables(prefix: string, tokens: object, unit = ''): string {
  return Object.entries(tokens)
    .map(([name, value]) =>
      typeof value === 'object'
        ? declareVariables(`${prefix}-${name}`, value, unit)
        : `${prefix}-${name}: ${value}${unit};`,
    )
    .join('');
}

function declareColors({ colors, tones, shadows }: Theme): string {
  const pageGradient = `linear-gradient(135deg, ${colors.pageGradient.join(', ')})`;
  return [
    declareVariables('--color', { ...colors, pageGradient }),
    declareVariables('--tone', tones),
    declareVariables('--shadow', shadows),
  ].join('');
}

/** Publishes the shared tokens as CSS variables, and each tone as a `data-tone` attribute. */
export function applyTheme(): void {
  const fonts = Object.entries(typography).map(
    ([name, { fontSize, lineHeight, fontFamily }]) =>
      `--font-${name}: ${fontSize}px/${lineHeight}px ${fontFamily}, system-ui;`,
  );
  const toneRules = Object.keys(lightTheme.tones).map(
    (tone) => `[data-tone='${tone}'] {
      --foreground: var(--tone-${tone}-foreground);
      --background: var(--tone-${tone}-background);
      --graphic: var(--tone-${tone}-graphic);
    }`,
  );
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root {
      ${declareVariables('--space', spacing, 'px')}
      ${declareVariables('--radius', radii, 'px')}
      ${declareVariables('--size', sizes, 'px')}
      ${declareVariables('--duration', durationsMs, 'ms')}
      ${declareVariables('--opacity', opacities)}
      ${fonts.join('')}
      ${declareColors(lightTheme)}
    }
    @media (prefers-color-scheme: dark) { :root { ${declareColors(darkTheme)} } }
    ${toneRules.join('')}
  `);
  document.adoptedStyleSheets = [sheet];
}
