/** Blue: a drive. Purple: a computer. Green: verified. Amber: attention. Red: deletion, failure. */
export type Tone = 'blue' | 'purple' | 'green' | 'amber' | 'red' | 'neutral';

export interface ToneColors {
  /** Text and icons, on `background`, a card or the page. */
  foreground: string;
  background: string;
  /** Bars, rings and illustrations. Not for text. */
  graphic: string;
}

export interface Theme {
  isDark: boolean;
  colors: {
    page: string;
    /** Stops of the diagonal gradient over `page`, evenly spaced from the top left. */
    pageGradient: readonly string[];
    card: string;
    cardBorder: string;
    /** Opaque, for what floats over content: a sheet, a dialog, the tab bar. */
    surface: string;
    /** The selected tab or segment. */
    raised: string;
    /** A recessed area inside a card or a sheet. */
    inset: string;
    separator: string;
    track: string;
    /** The outline of a text field and the track of a switch that is off. */
    outline: string;
    scrim: string;
    /** Behind white text or icons that lie over a photo. */
    overlay: string;
    text: string;
    textSecondary: string;
    textMuted: string;
    primary: string;
    destructive: string;
    /** On `primary`, `destructive` and `overlay`. */
    onFill: string;
    recording: string;
  };
  tones: Record<Tone, ToneColors>;
  storage: Record<'photos' | 'videos' | 'contacts' | 'other' | 'free', string>;
  chart: Record<'bar' | 'selectedBar' | 'emptyBar' | 'gridLine', string>;
  /** `boxShadow` values, valid in React Native and in CSS. */
  shadows: Record<'card' | 'floating' | 'raised' | 'primary', string>;
}

const sharedColors = {
  overlay: 'rgba(0, 0, 0, 0.6)',
  primary: '#1677D2',
  destructive: '#C22F2F',
  onFill: '#FFFFFF',
  recording: '#FF3B30',
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    ...sharedColors,
    page: '#F7FBFF',
    pageGradient: ['#FFFCF7', '#F7FCFF', '#EFF8FF', '#FFF8DC'],
    card: 'rgba(255, 255, 255, 0.86)',
    cardBorder: '#FFFFFF',
    surface: '#FAFCFF',
    raised: '#FFFFFF',
    inset: '#EEF4FB',
    separator: '#E4ECF5',
    track: '#E1EAF4',
    outline: '#8793A3',
    scrim: 'rgba(18, 30, 48, 0.42)',
    text: '#17191C',
    textSecondary: '#59616D',
    textMuted: '#636C78',
  },
  tones: {
    blue: { foreground: '#1269BD', background: '#E4F5FF', graphic: '#1677D2' },
    purple: { foreground: '#5F549A', background: '#EEEAFB', graphic: '#8273D6' },
    green: { foreground: '#15733A', background: '#E8F7ED', graphic: '#1F9D55' },
    amber: { foreground: '#8A5A0B', background: '#FFF4DC', graphic: '#C98410' },
    red: { foreground: '#C22F2F', background: '#FFF0F0', graphic: '#DC4646' },
    neutral: { foreground: '#59616D', background: '#EBF1F8', graphic: '#8793A3' },
  },
  storage: {
    photos: '#1677D2',
    videos: '#8273D6',
    contacts: '#1F9D55',
    other: '#8793A3',
    free: '#E1EAF4',
  },
  chart: { bar: '#4C98E0', selectedBar: '#1269BD', emptyBar: '#E1EAF4', gridLine: '#E4ECF5' },
  shadows: {
    card: '0px 18px 52px rgba(70, 96, 138, 0.12)',
    floating: '0px 12px 40px rgba(70, 96, 138, 0.22)',
    raised: '0px 3px 12px rgba(70, 96, 138, 0.16)',
    primary: '0px 8px 20px rgba(22, 119, 210, 0.26)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...sharedColors,
    page: '#0E141B',
    pageGradient: ['#101A26', '#0E141B', '#0E151E', '#101D2C'],
    card: '#18202A',
    cardBorder: 'rgba(255, 255, 255, 0.07)',
    surface: '#18202A',
    raised: '#2B3746',
    inset: '#111821',
    separator: '#26303D',
    track: '#2B3746',
    outline: '#667486',
    scrim: 'rgba(0, 0, 0, 0.62)',
    text: '#F2F5F9',
    textSecondary: '#AEB8C6',
    textMuted: '#93A0B0',
  },
  tones: {
    blue: { foreground: '#74B7F7', background: '#14304A', graphic: '#4A9FF0' },
    purple: { foreground: '#B8AEF2', background: '#292547', graphic: '#9C8FEA' },
    green: { foreground: '#63D28E', background: '#14331F', graphic: '#42C277' },
    amber: { foreground: '#F0BB5E', background: '#3A2C10', graphic: '#E8A93A' },
    red: { foreground: '#FF8C8C', background: '#3F1A1C', graphic: '#F26B6B' },
    neutral: { foreground: '#AEB8C6', background: '#242E3B', graphic: '#748295' },
  },
  storage: {
    photos: '#4A9FF0',
    videos: '#9C8FEA',
    contacts: '#42C277',
    other: '#748295',
    free: '#2B3746',
  },
  chart: { bar: '#2F7FCB', selectedBar: '#74B7F7', emptyBar: '#2B3746', gridLine: '#26303D' },
  shadows: {
    card: '0px 18px 52px rgba(0, 0, 0, 0.24)',
    floating: '0px 12px 40px rgba(0, 0, 0, 0.5)',
    raised: '0px 3px 12px rgba(0, 0, 0, 0.3)',
    primary: '0px 8px 20px rgba(0, 0, 0, 0.3)',
  },
};

/** Neutral black around a viewfinder or a photo, whatever the system's appearance. */
export const mediaTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    page: '#000000',
    pageGradient: ['#000000', '#000000'],
    card: '#1C1C1E',
    surface: '#1C1C1E',
    raised: '#343437',
    inset: '#111112',
    separator: '#2C2C2E',
    track: '#343437',
  },
  tones: {
    ...darkTheme.tones,
    neutral: { ...darkTheme.tones.neutral, background: '#2C2C2E' },
  },
};
