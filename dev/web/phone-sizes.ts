/** In points: iPhone SE, iPhone 16 and iPhone 16 Pro Max. */
export const PHONE_SIZES = {
  small: { width: 375, height: 667 },
  medium: { width: 393, height: 852 },
  large: { width: 440, height: 956 },
} as const;

export type PhoneSizeName = keyof typeof PHONE_SIZES;
export const PHONE_SIZE_NAMES = Object.keys(PHONE_SIZES) as PhoneSizeName[];

/** The app alone, under a status bar and with safe-area insets. */
export const FRAMED_APP_PATH = '/?framed';
