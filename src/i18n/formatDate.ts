import { i18next } from './i18n';

/** `9:38 AM`, in the device's locale. */
export function formatTimeOfDay(date: Date): string {
  return date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** `Jan 4, 2027, 9:38 AM`, in the device's locale. */
export function formatDateTime(date: Date): string {
  return date.toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
}

/** `Today`, `Yesterday`, `Jan 4`, or `Jan 4, 2025` for another year than that of `now`. */
export function formatDay(date: Date, now = new Date()): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return i18next.t('today');
  if (date.toDateString() === yesterday.toDateString()) return i18next.t('yesterday');
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year });
}
