import fc from 'fast-check';

import { createExcerpt, highlightMatches, type HighlightedText } from './highlightMatches';
import { normalizeQuery, normalizeSearchText } from './normalizeSearchText';

function listMatches({ text, ranges }: HighlightedText): string[] {
  return ranges.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));
}

describe('highlightMatches', () => {
  it.each([
    ['cafe', 'Café and CAFE\u0301', ['Café', 'CAFE\u0301']],
    ['strasse', '🎸 Große Straße', ['Straße']],
    ['s', 'Maß', ['ß']],
    ['istanbul', 'İSTANBUL', ['İSTANBUL']],
    ['οδοσ', 'Οδός', ['Οδός']],
    ['елка', 'Ёлка', ['Ёлка']],
    ['lodz', 'Łódź', ['Łódź']],
    ['viet', 'Tiếng Việt', ['Việt']],
    ['שלום', 'שָׁלוֹם', ['שָׁלוֹם']],
    ['كتب', 'كَتَبَ', ['كَتَبَ']],
    ['ガ', 'ｶﾞｲﾄﾞ', ['ｶﾞ']],
    ['한', '한글'.normalize('NFD'), ['한'.normalize('NFD')]],
    ['two words', 'two\nwords', ['two\nwords']],
    ['か', 'が', []],
    ['कम', 'काम', []],
    ['', 'anything', []],
  ])('maps %j in %j to %j', (query, text, expectedMatches) => {
    expect(listMatches(highlightMatches(text, normalizeQuery(query)))).toEqual(expectedMatches);
  });

  it('finds a match in any text that the database search would match', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (text) => {
        const normalizedText = normalizeSearchText(text);
        fc.pre(normalizedText !== '');

        expect(highlightMatches(text, normalizedText).ranges).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});

describe('createExcerpt', () => {
  it('starts at a word shortly before the match', () => {
    const excerpt = createExcerpt('We talked for an hour, and then the budget came up.', 'budget');

    expect(excerpt?.text).toBe('…hour, and then the budget came up.');
    expect(listMatches(excerpt!)).toEqual(['budget']);
  });

  it('truncates a long text after the match', () => {
    expect(createExcerpt(`budget ${'x'.repeat(500)}`, 'budget')?.text).toMatch(/^budget x{159}…$/);
  });

  it('returns null without a match', () => {
    expect(createExcerpt('Nothing here', 'budget')).toBeNull();
  });
});
