import { i18next } from '../../i18n/i18n';

/** For screen readers: `1 min 5.5 sec`. */
export function describeTime(timeMs: number): string {
  const minutes = Math.floor(timeMs / 60_000);
  return i18next.t('editor:spokenTime', {
    minutes,
    seconds: Math.floor((timeMs % 60_000) / 100) / 10,
  });
}
