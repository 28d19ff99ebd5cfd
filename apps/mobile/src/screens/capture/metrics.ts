/** The proportions of the iPhone camera's controls, in points. */
export const cameraSizes = {
  shutter: 72,
  shutterRing: 4,
  shutterDisc: 58,
  stopSquare: 28,
  sideControl: 52,
  lensChip: 36,
  focusFrame: 72,
} as const;
