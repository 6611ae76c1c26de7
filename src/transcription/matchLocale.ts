import type { SupportedLocales } from './Transcriber';

export type LocaleMatch = { locale: string; isInstalled: boolean };

/** Other codes that the platforms use for the same language. */
const LANGUAGE_ALIASES: Record<string, string> = { cmn: 'zh', in: 'id', iw: 'he', no: 'nb' };
const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

/** `language` includes the script for Chinese, whose recognizers differ by script. */
function parseLocale(locale: string): { language: string; region: string | undefined } {
  const [code, ...subtags] = locale.toLowerCase().split(/[-_]/);
  const language = LANGUAGE_ALIASES[code] ?? code;
  const region = subtags.find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag));
  if (language !== 'zh') return { language, region };

  const regionScript = TRADITIONAL_CHINESE_REGIONS.includes(region ?? '') ? 'hant' : 'hans';
  const script = subtags.find((subtag) => subtag.length === 4) ?? regionScript;
  return { language: `${language}-${script}`, region };
}

/** Returns the candidate with the language and region of `locale`, or else the first with its language. */
export function findClosestLocale<Locale extends string>(
  locale: string,
  candidates: readonly Locale[],
): Locale | null {
  const { language, region } = parseLocale(locale);
  const matches = candidates.filter((candidate) => parseLocale(candidate).language === language);
  return matches.find((match) => parseLocale(match).region === region) ?? matches.at(0) ?? null;
}

/** Without an exact match, an installed region is preferred to a download. */
export function matchLocale(language: string, locales: SupportedLocales): LocaleMatch | null {
  const locale = findClosestLocale(language, [...locales.installed, ...locales.downloadable]);
  return locale === null ? null : { locale, isInstalled: locales.installed.includes(locale) };
}
