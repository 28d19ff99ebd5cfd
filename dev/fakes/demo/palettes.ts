export interface Palette {
  /** From the zenith to the horizon. */
  sky: readonly [string, string, string];
  /** The sun or the moon, and the clouds that it lights. */
  light: string;
  /** The farthest and the nearest terrain. Layers between them are interpolated. */
  far: string;
  near: string;
  isNight?: boolean;
}

export const PALETTES = {
  sunset: {
    sky: ['#2b3a78', '#e0678a', '#ffc27a'],
    light: '#fff0c2',
    far: '#b0608c',
    near: '#1b1433',
  },
  ember: {
    sky: ['#47274f', '#e2552f', '#ffd166'],
    light: '#fff3c4',
    far: '#c2553c',
    near: '#24101c',
  },
  dawn: {
    sky: ['#7fa6d9', '#f3c6cf', '#ffe9cc'],
    light: '#fffaf0',
    far: '#b3add1',
    near: '#27345c',
  },
  noon: {
    sky: ['#1565c7', '#62b0ee', '#dcf1fb'],
    light: '#ffffff',
    far: '#7fa9d2',
    near: '#12382f',
  },
  mist: {
    sky: ['#8fb8bd', '#cfe3dc', '#f6f3df'],
    light: '#fffdee',
    far: '#9dc2b8',
    near: '#0d2f2c',
  },
  lagoon: {
    sky: ['#0e8fd0', '#72d0ec', '#eafbf6'],
    light: '#ffffff',
    far: '#5fb4c4',
    near: '#064a5c',
  },
  autumn: {
    sky: ['#5d93b8', '#e8d5b0', '#ffdf9e'],
    light: '#fff8dc',
    far: '#dba86e',
    near: '#4d1d12',
  },
  meadow: {
    sky: ['#3b8be0', '#a5d6f5', '#fbf6d5'],
    light: '#fffef2',
    far: '#a9cf9a',
    near: '#2c6118',
  },
  lavender: {
    sky: ['#5560b5', '#c9a4dc', '#ffdcc2'],
    light: '#fff4e3',
    far: '#b79ad4',
    near: '#3b2373',
  },
  desert: {
    sky: ['#2878b8', '#9cc8dc', '#ffe6c4'],
    light: '#fff9e8',
    far: '#f2bd85',
    near: '#a8431a',
  },
  twilight: {
    sky: ['#0b1440', '#463b8c', '#f08a7a'],
    light: '#ffe2b8',
    far: '#54467f',
    near: '#090b22',
    isNight: true,
  },
  midnight: {
    sky: ['#02061a', '#0c2250', '#2f6190'],
    light: '#dfeaff',
    far: '#234670',
    near: '#02050f',
    isNight: true,
  },
  aurora: {
    sky: ['#030b22', '#0a3550', '#2fa88e'],
    light: '#8dffcf',
    far: '#1b5f6b',
    near: '#020b14',
    isNight: true,
  },
} as const satisfies Record<string, Palette>;

/** Interpolates between two `#rrggbb` colours. `fraction` is from 0 (`start`) to 1 (`end`). */
export function mixColors(start: string, end: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const parseChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const value = parseChannel(start) + (parseChannel(end) - parseChannel(start)) * fraction;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
