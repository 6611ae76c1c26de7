import { transcript } from '../i18n/en/transcript';
import { i18next } from '../i18n/i18n';

import { findClosestLocale, matchLocale } from './matchLocale';
import type { SupportedLocales } from './Transcriber';

type ListedLanguage = keyof typeof transcript.languages;

/** The languages that Settings offers. Their names are resources: Hermes has no Intl.DisplayNames. */
const LISTED_LANGUAGES = Object.keys(transcript.languages) as ListedLanguage[];

/** Returns the tag itself for a language that is not listed. */
export function getLanguageName(language: string, displayLanguage = i18next.language): string {
  const listedLanguage = findClosestLocale(language, LISTED_LANGUAGES);
  if (!listedLanguage) return language;
  return i18next.t(`languages.${listedLanguage}`, { ns: 'transcript', lng: displayLanguage });
}

export type LanguageSupport = 'installed' | 'downloadable' | 'unsupported';

export function getLanguageSupport(language: string, locales: SupportedLocales): LanguageSupport {
  const match = matchLocale(language, locales);
  if (!match) return 'unsupported';
  return match.isInstalled ? 'installed' : 'downloadable';
}

export type LanguageChoice = { language: string; name: string; isSelected: boolean };

/** The listed languages by name, and `selectedLanguage` too when none of them stands for it. */
export function listLanguageChoices(selectedLanguage: string): LanguageChoice[] {
  const selection = findClosestLocale(selectedLanguage, LISTED_LANGUAGES) ?? selectedLanguage;
  return [...new Set([...LISTED_LANGUAGES, selection])]
    .map((language) => ({
      language,
      name: getLanguageName(language),
      isSelected: language === selection,
    }))
    .sort((left, right) => left.name.localeCompare(right.name));
}
