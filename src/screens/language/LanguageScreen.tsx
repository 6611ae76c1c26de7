import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { LoadingState } from '../../components/LoadingState';
import { playHaptic } from '../../components/playHaptic';
import { SettingsPage } from '../../components/SettingsPage';
import { reportWriteFailure } from '../../components/toast/showToast';
import { useRuntime } from '../../RuntimeContext';
import { useSettings } from '../../settings/useSettings';
import { SCREEN_PADDING } from '../../theme/tokens';
import { getLanguageSupport, listLanguageChoices } from '../../transcription/languages';
import { useSupportedLocales } from '../../transcription/useTranscription';

const SECTIONS = ['installed', 'downloadable', 'unsupported', 'unknown'] as const;

export function LanguageScreen() {
  const { t } = useTranslation(['transcript', 'common']);
  const { settings } = useRuntime();
  const { data: locales, isPending, isError, refetch } = useSupportedLocales();
  const choices = listLanguageChoices(useSettings().language);

  function selectLanguage(language: string): void {
    playHaptic('selection');
    void reportWriteFailure(settings.updateSettings({ language }));
  }

  function renderSection(section: (typeof SECTIONS)[number]) {
    const sectionChoices = choices.filter(
      ({ language }) => (locales ? getLanguageSupport(language, locales) : 'unknown') === section,
    );
    if (sectionChoices.length === 0) return null;
    return (
      <ListSection
        key={section}
        title={t(`languagePage.${section}`)}
        separatorInset={SCREEN_PADDING}
      >
        {sectionChoices.map(({ language, name, isSelected }) => (
          <ListRow
            key={language}
            label={name}
            labelColor={section === 'unsupported' ? 'secondaryLabelColor' : undefined}
            isSelected={isSelected}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </ListSection>
    );
  }

  return (
    <SettingsPage title={t('languagePage.title')}>
      <AppText variant="secondary" color="secondaryLabelColor" style={styles.introduction}>
        {t('languagePage.introduction')}
      </AppText>
      {isError && (
        <Banner
          tone="warning"
          message={t('languagePage.loadFailed')}
          actions={[{ label: t('common:retry'), onPress: () => void refetch() }]}
          style={styles.banner}
        />
      )}
      {isPending ? <LoadingState /> : SECTIONS.map(renderSection)}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: 2 * SCREEN_PADDING, marginBottom: 20 },
  banner: { marginHorizontal: SCREEN_PADDING, marginBottom: 20 },
});
