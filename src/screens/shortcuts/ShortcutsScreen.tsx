import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HandsFreePlatform } from '../../commands/CommandServices';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import { SettingsPage } from '../../components/SettingsPage';
import { formatSpokenDuration } from '../../i18n/formatDuration';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';
import { SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

import { StepSection, type StepTopic } from './StepSection';
import { VoiceSection, type VoiceTopic } from './VoiceSection';

const TOPICS: Record<HandsFreePlatform, { voiceTopic: VoiceTopic; stepTopics: StepTopic[] }> = {
  ios: {
    voiceTopic: 'siri',
    stepTopics: ['actionButton', 'liveActivity', 'shortcutsApp', 'appleWatch'],
  },
  android: { voiceTopic: 'assistant', stepTopics: ['notification', 'tile', 'launcher', 'wearOs'] },
};

export function ShortcutsScreen() {
  const { t } = useTranslation('handsFree');
  const styles = useStyles();
  const { voiceTopic, stepTopics } = TOPICS[useRuntime().services.handsFreePlatform];
  const { selectedClipSec } = useRecorderSession();

  return (
    <SettingsPage title={t('help.title')}>
      <View style={styles.introduction}>
        <View style={styles.badge}>
          <Icon symbol={ICONS.shortcuts} size={28} color="inverseLabelColor" />
        </View>
        <AppText variant="headline" isCentered>
          {t('help.heading')}
        </AppText>
        <AppText variant="callout" color="secondaryLabelColor" isCentered>
          {t('help.introduction', { length: formatSpokenDuration(selectedClipSec * 1000) })}
        </AppText>
      </View>
      <VoiceSection topic={voiceTopic} />
      {stepTopics.map((topic) => (
        <StepSection key={topic} topic={topic} />
      ))}
    </SettingsPage>
  );
}

const useStyles = createStylesHook((colors) => ({
  introduction: {
    marginHorizontal: SCREEN_PADDING,
    marginBottom: 22,
    padding: 20,
    borderRadius: 14,
    alignItems: 'center',
    gap: 6,
    backgroundColor: colors.listCellSurface,
  },
  badge: { marginBottom: 6, padding: 12, borderRadius: 14, backgroundColor: colors.tintSolidFill },
}));
