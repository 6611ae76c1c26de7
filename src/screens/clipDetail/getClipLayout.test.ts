import { getClipLayout } from './getClipLayout';

const PHONE = {
  windowWidth: 390,
  windowHeight: 844,
  fontScale: 1,
  clipType: 'audio',
  tab: 'details',
  isTypingNotes: false,
} as const;
const SMALL_PHONE = { ...PHONE, windowWidth: 320, windowHeight: 568 };

it.each([
  ['a phone', PHONE, true],
  ['a small phone', SMALL_PHONE, false],
  ['a phone with 200% text', { ...PHONE, fontScale: 2 }, false],
])('decides on the toolbar for %s', (_name, input, isExpected) => {
  expect(getClipLayout(input).isToolbarVisible).toBe(isExpected);
});

it('gives the picture’s room to the transcript on a small phone', () => {
  expect(getClipLayout({ ...SMALL_PHONE, clipType: 'video', tab: 'transcript' }).videoHeight).toBe(
    0,
  );
});

it('keeps only the transport above the notes on a small phone', () => {
  expect(getClipLayout({ ...SMALL_PHONE, clipType: 'video', isTypingNotes: true })).toMatchObject({
    isTitleVisible: false,
    videoHeight: 0,
    waveformHeight: 0,
  });
});

it('fills the width of a tablet’s column with a 16:9 picture', () => {
  const tablet = { ...PHONE, windowWidth: 820, windowHeight: 1170 };

  expect(getClipLayout({ ...tablet, clipType: 'video' }).videoHeight).toBeCloseTo((668 * 9) / 16);
});
