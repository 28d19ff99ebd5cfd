/** Lengths are points on the phone and CSS pixels in a browser. */
export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  /** Between the page's edge and its content. */
  gutter: 20,
  /** Between the sections of a page. */
  section: 20,
} as const;

export const radii = {
  small: 8,
  thumbnail: 12,
  control: 14,
  tab: 17,
  card: 18,
  tabBar: 22,
  dialog: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  button: 52,
  row: 64,
  header: 52,
  progressTrack: 8,
  storageTrack: 12,
  legendDot: 8,
  toggle: { width: 50, height: 30 },
  illustration: 168,
  ring: 112,
  ringStroke: 10,
  dialogMaxWidth: 336,
  tabBarHeight: 66,
  tabBarInset: 16,
  icon: { small: 16, medium: 20, large: 24 },
  iconStroke: 1.9,
  tile: { small: 36, medium: 44, large: 52 },
  /** A tile's corner radius as a fraction of its side. */
  tileRadiusRatio: 0.3,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.55, pageGradient: 0.7 } as const;

export const durationsMs = { short: 180, medium: 260, long: 600 } as const;
