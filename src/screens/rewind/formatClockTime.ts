const CLOCK_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
});

/** `9:37:48 AM`, in the device's locale. The formatter is shared, since a drag calls this per frame. */
export function formatClockTime(date: Date): string {
  return CLOCK_FORMAT.format(date);
}
