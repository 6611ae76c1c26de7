import { groupWords, splitIntoWords } from './groupWords';

function groupPhrase(text: string, endMs = 5_000): string[] {
  return groupWords(splitIntoWords({ text, startMs: 0, endMs })).map((segment) => segment.text);
}

test('the time of a phrase is divided by word length', () => {
  expect(splitIntoWords({ text: ' a  bcd ', startMs: 1_000, endMs: 1_400 })).toEqual([
    { text: 'a', startMs: 1_000, endMs: 1_100 },
    { text: 'bcd', startMs: 1_100, endMs: 1_400 },
  ]);
});

test('a sentence end starts a new segment', () => {
  expect(groupPhrase('We start in the north. Then we drive south.')).toEqual([
    'We start in the north.',
    'Then we drive south.',
  ]);
});

test('a very short sentence joins the next one', () => {
  expect(groupPhrase('Yes. We start in the north.')).toEqual(['Yes. We start in the north.']);
});

test('a pause starts a new segment', () => {
  const segments = groupWords([
    { text: 'one', startMs: 0, endMs: 300 },
    { text: 'two', startMs: 400, endMs: 700 },
    { text: 'three', startMs: 2_000, endMs: 2_300 },
  ]);

  expect(segments).toEqual([
    { text: 'one two', startMs: 0, endMs: 700 },
    { text: 'three', startMs: 2_000, endMs: 2_300 },
  ]);
});

test('speech without punctuation is split into bounded segments and loses no word', () => {
  const text = Array.from({ length: 100 }, (_, index) => `word${index}`).join(' ');

  const texts = groupPhrase(text, 10_000);

  expect(Math.max(...texts.map(({ length }) => length))).toBeLessThanOrEqual(140);
  expect(texts.join(' ')).toBe(text);
});

test('slow speech is split by duration', () => {
  expect(groupPhrase('one two six ten', 20_000)).toEqual(['one two', 'six ten']);
});

test('Japanese words are joined without spaces', () => {
  const words = ['予算', 'を', '決め', 'ます', '。'].map((text) => ({
    text,
    startMs: 0,
    endMs: 1,
  }));

  expect(groupWords(words)[0].text).toBe('予算を決めます。');
});

test('punctuation that arrives as its own word stays with the word before it', () => {
  const segments = groupWords([
    { text: 'Ready', startMs: 0, endMs: 300 },
    { text: '?', startMs: 2_000, endMs: 2_000 },
  ]);

  expect(segments.map((segment) => segment.text)).toEqual(['Ready?']);
});
