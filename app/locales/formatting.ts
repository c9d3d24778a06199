import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { t } from 'i18next';

const MINUTE_MS = 60_000;
const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function formatCents(cents: number): string {
  return dollarFormat.format(cents / 100);
}

export function formatRatePerMinute(cents: number): string {
  return t('billing.perMinute', { price: formatCents(cents) });
}

export function formatMinutes(minutes: number): string {
  return t('common.minutes', { minutes });
}

/** Rounds down, so that only a `fraction` of 1 gives 100. */
export function convertToPercent(fraction: number): number {
  return Math.floor(fraction * 100);
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) return t('common.gigabytes', { size: (sizeBytes / 1e9).toFixed(1) });
  if (sizeBytes >= 1e6) return t('common.megabytes', { size: Math.round(sizeBytes / 1e6) });
  return t('common.kilobytes', { size: Math.ceil(sizeBytes / 1e3) });
}

/** Adds a zero-width space after each underscore, so that a file's name wraps between its words. */
export function addLineBreakOpportunities(name: string): string {
  return name.replaceAll('_', '_\u200B');
}

export function formatRelativeTime(timestamp: string): string {
  if (Date.now() - Date.parse(timestamp) < MINUTE_MS) return t('common.justNow');
  return formatDistanceToNowStrict(timestamp, { addSuffix: true });
}
