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
  async function chooseLanguage(): Promise<string | null> {
    const actions = listLanguageChoices(selectedLanguage).flatMap((choice) => {
      const support = getLanguageSupport(choice.language, locales);
      if (support === 'unsupported') return [];
      const subtitle = support === 'downloadable' ? t('languagePage.downloadable') : undefined;
      return {
        value: choice.language,
        label: choice.name,
        isSelected: choice.isSelected,
        subtitle,
      };
    });
    return dialogs.chooseAction({ title: t('languageMenu'), actions });
  }

  return {
    selectedLanguage,
    hasChoices: locales.installed.length + locales.downloadable.length > 0,
    chooseLanguage,
    storeLanguage: (language: string) => reportWriteFailure(settings.updateSettings({ language })),
  };
}
