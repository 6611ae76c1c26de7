import type { TimedText } from './Transcriber';

const SEGMENT_PAUSE_MS = 1_000;
const MAXIMUM_SEGMENT_MS = 12_000;
/** Lengths are in characters. A short sentence such as "Yes." joins the next one. */
const MINIMUM_SENTENCE_LENGTH = 20;
const MINIMUM_CLAUSE_LENGTH = 80;
const MAXIMUM_SEGMENT_LENGTH = 140;

const SENTENCE_END = /[.?!…。？！؟।]["'”’)」]*$/;
const CLAUSE_END = /[,;:，、；،]$/;
const PUNCTUATION_ONLY = /^[.,?!;:…]+$/;
const WORD_BOUNDARY = /\s+|(?<=[。？！，、；])/;
/** Thai, Japanese and Chinese, which put no spaces between words. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

/** Estimates the time of each word of a phrase from its length. */
export function splitIntoWords({ text, startMs, endMs }: TimedText): TimedText[] {
  const words = text.split(WORD_BOUNDARY).filter((word) => word !== '');
  const msPerCharacter = (endMs - startMs) / words.join('').length;
  let characterCount = 0;
  return words.map((word) => {
    const wordStartMs = startMs + characterCount * msPerCharacter;
    characterCount += word.length;
    return {
      text: word,
      startMs: Math.round(wordStartMs),
      endMs: Math.round(startMs + characterCount * msPerCharacter),
    };
  });
}

function appendWord(text: string, word: string): string {
  const isUnspaced = UNSPACED_SCRIPT.test(text.slice(-1)) || UNSPACED_SCRIPT.test(word[0]);
  return isUnspaced || PUNCTUATION_ONLY.test(word) ? text + word : `${text} ${word}`;
}

function isSegmentComplete({ text, startMs, endMs }: TimedText, nextWord: TimedText): boolean {
  if (PUNCTUATION_ONLY.test(nextWord.text)) return false;
  return (
    nextWord.startMs - endMs >= SEGMENT_PAUSE_MS ||
    nextWord.endMs - startMs > MAXIMUM_SEGMENT_MS ||
    text.length + nextWord.text.length >= MAXIMUM_SEGMENT_LENGTH ||
    (text.length >= MINIMUM_SENTENCE_LENGTH && SENTENCE_END.test(text)) ||
    (text.length >= MINIMUM_CLAUSE_LENGTH && CLAUSE_END.test(text))
  );
}

/** Joins ordered words into segments of about one sentence. */
export function groupWords(words: readonly TimedText[]): TimedText[] {
  const segments: TimedText[] = [];
  for (const word of words) {
    const segment = segments.at(-1);
    if (!segment || isSegmentComplete(segment, word)) {
      segments.push({ ...word });
    } else {
      segment.text = appendWord(segment.text, word.text);
      segment.endMs = Math.max(segment.endMs, word.endMs);
    }
  }
  return segments;
}
