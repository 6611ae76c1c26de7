import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListSection } from '../../components/ListSection';
import { SettingsPage } from '../../components/SettingsPage';
import { SCREEN_PADDING } from '../../theme/tokens';

const TOPICS = ['recordings', 'buffer', 'assistant', 'backups', 'consent'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <SettingsPage title={t('about.privacy')}>
      {TOPICS.map((topic) => (
        <ListSection key={topic} title={t(`privacy.${topic}.title`)}>
          <AppText variant="callout" style={styles.text}>
            {t(`privacy.${topic}.text`)}
          </AppText>
        </ListSection>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ text: { padding: SCREEN_PADDING, lineHeight: 21 } });
