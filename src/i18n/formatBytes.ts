import { i18next } from './i18n';

/** Decimal units, as the system's storage settings use: `3.4 MB`, `138 MB`. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 1e9) return i18next.t('size.gigabytes', { value: formatValue(byteCount / 1e9) });
  if (byteCount >= 1e6) return i18next.t('size.megabytes', { value: formatValue(byteCount / 1e6) });
  return i18next.t('size.kilobytes', { value: formatValue(Math.ceil(byteCount / 1e3)) });
}

function formatValue(value: number): string {
  return value.toLocaleString(undefined, { maximumFractionDigits: value < 10 ? 1 : 0 });
}
