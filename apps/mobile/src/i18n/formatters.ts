import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '.';

const BYTE_UNITS = ['kilobyte', 'megabyte', 'gigabyte', 'terabyte'] as const;
const countFormat = new Intl.NumberFormat(i18n.language);
const percentFormat = new Intl.NumberFormat(i18n.language, { style: 'percent' });

/** Decimal units, as iOS shows them: "1.3 GB", "128 GB". */
export function formatBytes(byteCount: number): string {
  let value = Math.round(byteCount);
  let text: string = i18n.t('units.byte', { count: value });
  for (const unit of BYTE_UNITS) {
    if (Math.round(value) < 1000) break;
    value /= 1000;
    text = i18n.t(`units.${unit}`, { value: Number(value.toFixed(value < 100 ? 1 : 0)) });
  }
  return text;
}

/** "12 GB free of 128 GB". */
export function formatFreeSpace(freeBytes: number, totalBytes: number): string {
  return i18n.t('freeOfTotal', { free: formatBytes(freeBytes), total: formatBytes(totalBytes) });
}

export function formatSpeed(bytesPerSecond: number): string {
  return i18n.t('units.speed', { size: formatBytes(bytesPerSecond) });
}

export function formatCount(count: number): string {
  return countFormat.format(count);
}

export function formatItemCount(count: number): string {
  return i18n.t('itemCount', { count });
}

/** "Today · 3.4 MB". */
export function joinDetails(...details: string[]): string {
  return details.join(i18n.t('detailSeparator'));
}

/** Rounds down, so that "100%" means finished. The epsilon absorbs binary rounding, as in 0.29. */
export function formatPercent(fraction: number): string {
  return percentFormat.format(Math.floor(fraction * 100 + 1e-9) / 100);
}

/** "45 sec", "12 min", "1 hr 5 min". */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  if (seconds < 60) return i18n.t('units.seconds', { seconds });
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('units.minutes', { minutes });
  if (minutes === 0) return i18n.t('units.hours', { hours });
  return i18n.t('units.hoursAndMinutes', { hours, minutes });
}

/** `remainingSec` is null while there is no estimate. */
export function formatEta(remainingSec: number | null): string {
  if (remainingSec === null) return i18n.t('time.estimating');
  return remainingSec < 60 ? i18n.t('time.underOneMinute') : formatDuration(remainingSec);
}

/** For a timer or a video's length: "0:07", "1:02:03". */
export function formatClock(durationSec: number): string {
  const seconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const fields = hours > 0 ? [hours, minutes, seconds % 60] : [minutes, seconds % 60];
  return fields.map((field, index) => String(field).padStart(index === 0 ? 1 : 2, '0')).join(':');
}

/** "May 14", with the year when it is not the current one. */
export function formatDate(timestamp: number, now = Date.now()): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'PP');
}

/** "Today", "Yesterday", or the date. */
export function formatDay(timestamp: number, now = Date.now()): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return i18n.t('time.today');
  return dayCount === 1 ? i18n.t('time.yesterday') : formatDate(timestamp, now);
}

export function formatTime(timestamp: number): string {
  return format(timestamp, 'p');
}

export function formatDateTime(timestamp: number, now = Date.now()): string {
  return i18n.t('time.dayAndTime', { day: formatDay(timestamp, now), time: formatTime(timestamp) });
}

/** For the end of a sentence: "just now", "3 days ago". */
export function formatTimeAgo(timestamp: number, now = Date.now()): string {
  if (now - timestamp < 60_000) return i18n.t('time.justNow');
  return formatDistanceStrict(timestamp, now, { addSuffix: true });
}
