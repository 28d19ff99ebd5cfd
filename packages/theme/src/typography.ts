/** Each weight is its own family, named as its font file. Never set `fontWeight` beside one. */
export const fontFamilies = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semiBold: 'Geist-SemiBold',
  bold: 'Geist-Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  header: { fontFamily: semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

/** Limits on the system's text scale, so that large styles and fixed bars still fit a phone. */
export const maxFontScales = { text: 2, title: 1.5, bar: 1.2 } as const;
