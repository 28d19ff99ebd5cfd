import { format } from 'date-fns';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Decimal units, as macOS and iOS show them. */
export function formatBytes(byteCount: number): string {
  const rounded = Number(byteCount.toPrecision(3));
  const exponent = Math.min(Math.floor(Math.log10(Math.max(rounded, 1)) / 3), 4);
  const value = (rounded / 1000 ** exponent).toLocaleString('en', { maximumFractionDigits: 1 });
  return `${value} ${BYTE_UNITS[exponent]}`;
}

export function formatCountdown(remainingMs: number): string {
  return format(new Date(2000, 0, 1, 0, 0, Math.ceil(remainingMs / 1000)), 'm:ss');
}
