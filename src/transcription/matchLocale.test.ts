import { getLanguageName } from './languages';
import { findClosestLocale, matchLocale } from './matchLocale';

test.each([
  ['en-GB', ['en-US', 'en-GB'], 'en-GB'],
  ['en-DE', ['de-DE', 'en-US'], 'en-US'],
  ['en-GB', ['en-US', 'en_GB'], 'en_GB'],
  ['zh-CN', ['cmn-Hant-TW', 'cmn-Hans-CN'], 'cmn-Hans-CN'],
  ['zh-Hant-US', ['zh-CN', 'zh-TW'], 'zh-TW'],
  ['zh-TW', ['zh-CN'], null],
  ['is-IS', ['en-US'], null],
])('the closest locale to %s in %j is %s', (locale, candidates, expected) => {
  expect(findClosestLocale(locale, candidates)).toBe(expected);
});

test('the exact region is chosen even when it needs a download', () => {
  const match = matchLocale('en-AU', { installed: ['en-US'], downloadable: ['en-AU'] });

  expect(match).toEqual({ locale: 'en-AU', isInstalled: false });
});

test('an installed region is preferred when none is exact', () => {
  const match = matchLocale('en-NZ', { installed: ['en-US'], downloadable: ['en-AU'] });

  expect(match).toEqual({ locale: 'en-US', isInstalled: true });
});

test.each([
  ['de-AT', 'German'],
  ['is-IS', 'is-IS'],
])('the name of %s is %s', (language, expected) => {
  expect(getLanguageName(language)).toBe(expected);
});
