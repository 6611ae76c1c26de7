/** Returns the index of the last of the ordered `segments` that starts by `positionMs`, or -1. */
export function findSegmentIndex(
  segments: readonly { startMs: number }[],
  positionMs: number,
): number {
  let lowIndex = 0;
  let highIndex = segments.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (segments[middleIndex].startMs <= positionMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}
