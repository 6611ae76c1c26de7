import { i18next } from './i18n';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatSeconds(totalSeconds: number, padsMinutes: boolean): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  if (hours > 0) return `${hours}:${padTwoDigits(minutes)}:${seconds}`;
  return `${padsMinutes ? padTwoDigits(minutes) : minutes}:${seconds}`;
}

/** A length, rounded to the nearest second: `4:45`, `1:02:03`. */
export function formatDuration(durationMs: number): string {
  return formatSeconds(Math.round(durationMs / 1000), false);
}

/** A playback position, rounded down: `1:14`. */
export function formatPosition(positionMs: number): string {
  return formatSeconds(Math.floor(positionMs / 1000), false);
}

/** A running timer, rounded down: `04:12`, or `00:20.92` with `fractionDigitCount` 2. */
export function formatTimer(timeMs: number, fractionDigitCount: 0 | 1 | 2 = 0): string {
  const whole = formatSeconds(Math.floor(timeMs / 1000), true);
  if (fractionDigitCount === 0) return whole;
  const milliseconds = String(Math.floor(timeMs) % 1000).padStart(3, '0');
  return `${whole}.${milliseconds.slice(0, fractionDigitCount)}`;
}

/** `30 sec`, `1 min`, `1:30`. */
export function formatClipLength(lengthSec: number): string {
  if (lengthSec < 60) return i18next.t('length.seconds', { seconds: lengthSec });
  if (lengthSec % 60 === 0) return i18next.t('length.minutes', { minutes: lengthSec / 60 });
  return formatSeconds(lengthSec, false);
}

/** `30s`, `1m`, `1:30`. */
export function formatShortClipLength(lengthSec: number): string {
  if (lengthSec < 60) return i18next.t('length.shortSeconds', { seconds: lengthSec });
  if (lengthSec % 60 === 0) return i18next.t('length.shortMinutes', { minutes: lengthSec / 60 });
  return formatSeconds(lengthSec, false);
}

/** For screen readers and voice replies: `1 minute 30 seconds`. */
export function formatSpokenDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const minutes = i18next.t('length.spokenMinutes', { count: Math.floor(totalSeconds / 60) });
  const seconds = i18next.t('length.spokenSeconds', { count: totalSeconds % 60 });
  if (totalSeconds < 60) return seconds;
  return totalSeconds % 60 === 0 ? minutes : `${minutes} ${seconds}`;
}
