import type { ViewProps } from 'react-native';

/** Limits `fraction` to the range from 0 to 1. NaN, as from 0 of 0 bytes, counts as 0. */
export function clampFraction(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : Math.min(1, Math.max(0, fraction));
}

export function getProgressAccessibility(label: string, fraction: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampFraction(fraction) * 100),
  };
}
