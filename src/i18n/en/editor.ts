export const editor = {
  copyTitle: '{{title}} (edited)',
  issues: {
    trimOutsideClip: 'The start and the end must be inside the clip.',
    trimReversed: 'The start must come before the end.',
    cutReversed: 'Cut {{number, number}} must start before it ends.',
    cutOutsideTrim: 'Cut {{number, number}} is outside the trimmed part. Move it or remove it.',
    fadeOutOfRange: 'A fade can be 0 to 5 seconds long.',
    volumeOutOfRange: 'The volume can be 0% to 200%.',
    speedOutOfRange: 'The speed can be 0.5× to 2×.',
    joinedClipMissing: 'A joined clip is no longer on this phone. Remove it to export.',
    extractionWithoutVideo: 'Audio can only be extracted from a video.',
    outputTooShort: 'The copy must be at least 1 second long.',
    outputTooLong: 'The copy can be at most 6 hours long.',
  },
} as const;
