import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../../components/dialogs/useDialogs';
import { reportWriteFailure } from '../../../components/toast/showToast';
import { useRuntime } from '../../../RuntimeContext';
import { useSettings } from '../../../settings/useSettings';
import { getLanguageSupport, listLanguageChoices } from '../../../transcription/languages';
import { useSupportedLocales } from '../../../transcription/useTranscription';

/** Changes the transcription language to one that the device supports, without leaving the clip. */
export function useLanguageMenu() {
  const { t } = useTranslation('transcript');
  const dialogs = useDialogs();
  const { settings } = useRuntime();
  const { language: selectedLanguage } = useSettings();
  const { data: locales = { installed: [], downloadable: [] } } = useSupportedLocales();

  /** Resolves with a BCP 47 tag, or null on dismissal. */
  function chooseLanguage(): Promise<string | null> {
    const choices = listLanguageChoices(selectedLanguage);
    const actions = (['installed', 'downloadable'] as const).flatMap((support) =>
      choices
        .filter(({ language }) => getLanguageSupport(language, locales) === support)
        .map(({ language, name, isSelected }) => ({
          value: language,
          label: name,
          subtitle: support === 'downloadable' ? t('languagePage.downloadable') : undefined,
          isSelected,
        })),
    );
    return dialogs.chooseAction({ title: t('languageMenu'), actions });
  }

  return {
    selectedLanguage,
    hasChoices: locales.installed.length + locales.downloadable.length > 0,
    chooseLanguage,
    storeLanguage: (language: string) => reportWriteFailure(settings.updateSettings({ language })),
  };
}
