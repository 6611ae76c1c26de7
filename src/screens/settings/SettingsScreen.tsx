import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ICONS } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { TabBarInsetContext } from '../../components/TabBarInsetContext';
import { TabScreen } from '../../components/TabScreen';
import { useRuntime } from '../../RuntimeContext';

import { PremiumSettingsSection } from './PremiumSettingsSection';
import { RecordingSettingsSection } from './RecordingSettingsSection';
import { SpeechSettingsSection } from './SpeechSettingsSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { appVersion } = useRuntime().services;
  const paddingBottom = use(TabBarInsetContext);
  return (
    <TabScreen title={t('title')} isGrouped>
      <ScrollView contentContainerStyle={{ paddingTop: 4, paddingBottom }}>
        <RecordingSettingsSection />
        <SpeechSettingsSection />
        <StorageSection />
        <PremiumSettingsSection />
        <ListSection title={t('about.title')}>
          <ListRow
            icon={{ ios: 'hand.raised', android: 'shield' }}
            label={t('about.privacy')}
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ListRow icon={ICONS.info} label={t('about.version')} value={appVersion} />
        </ListSection>
      </ScrollView>
    </TabScreen>
  );
}
