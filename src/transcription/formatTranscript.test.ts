import { formatSrt } from './formatTranscript';

test('SRT has numbered cues with hours and milliseconds', () => {
  const srt = formatSrt([
    { startMs: 1_005, endMs: 4_000, text: 'First.' },
    { startMs: 3_723_004, endMs: 3_725_000, text: 'Second.' },
  ]);

  expect(srt).toBe(
    '1\n00:00:01,005 --> 00:00:04,000\nFirst.\n\n2\n01:02:03,004 --> 01:02:05,000\nSecond.\n',
  );
});

test('a cue without a duration is extended up to the next cue', () => {
  const srt = formatSrt([
    { startMs: 1_000, endMs: 1_000, text: 'Yes' },
    { startMs: 1_600, endMs: 3_000, text: 'No' },
  ]);

  expect(srt).toContain('00:00:01,000 --> 00:00:01,600');
});
