/** Colours of the drawn devices, the same in light and dark. */
export const deviceColors = {
  body: '#33445C',
  edge: '#5A6F8C',
  metal: '#B9C7D9',
  highlight: '#FFFFFF',
  light: '#63D28E',
} as const;

/** Colours of the small landscapes that stand for photos. */
export const scenePalettes = {
  day: { sky: '#A9DBFF', sun: '#FFF6CF', farHill: '#62AEEB', nearHill: '#2A7FD0' },
  sunset: { sky: '#FFD2A8', sun: '#FFF6E0', farHill: '#F59A84', nearHill: '#C9648A' },
  meadow: { sky: '#D3F1E4', sun: '#FFD873', farHill: '#74CC9D', nearHill: '#2F9E6B' },
  dusk: { sky: '#CFC6F8', sun: '#FFF1F6', farHill: '#9A8BE6', nearHill: '#6557B8' },
} as const;

export type SceneName = keyof typeof scenePalettes;
