import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { AssistantCapabilities } from '../../assistant/getAssistantMode';
import { useAssistantCapabilities } from '../../assistant/useAssistant';
import { ICONS, type IconSymbol } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { SwitchRow } from '../../components/SwitchRow';
import { reportWriteFailure } from '../../components/toast/showToast';
import { usePermissionStatus } from '../../permissions/usePermissionStatus';
import { useRuntime } from '../../RuntimeContext';
import type { Settings } from '../../settings/Settings';
import { useSettings } from '../../settings/useSettings';
import { getLanguageName } from '../../transcription/languages';
import { LANGUAGE_ICON } from '../language/languageIcon';

const CLOUD_ICON: IconSymbol = { ios: 'cloud', android: 'cloud' };

function getFooterKey(
  { hasDeviceModel, hasCloudEndpoint }: AssistantCapabilities,
  isAssistantEnabled: boolean,
) {
  // The device model is not queried while the assistant is off.
  if (hasDeviceModel || !isAssistantEnabled) return hasCloudEndpoint ? 'cloudFooter' : null;
  return hasCloudEndpoint ? 'noModelCloudFooter' : 'noModelFooter';
}

export function SpeechSettingsSection() {
  const { t } = useTranslation(['transcript', 'assistant', 'common']);
  const { settings, permissions } = useRuntime();
  const { language, transcribeNewClips, assistantEnabled, cloudFallback } = useSettings();
  const capabilities = useAssistantCapabilities();
  const isPermissionDenied = usePermissionStatus('speech') === 'denied';
  const footerKey = getFooterKey(capabilities, assistantEnabled);

  function updateSettings(changes: Partial<Settings>): void {
    void reportWriteFailure(settings.updateSettings(changes));
  }

  async function setTranscribeNewClips(isOn: boolean): Promise<void> {
    if (isOn && !(await permissions.ensurePermission('speech'))) return;
    updateSettings({ transcribeNewClips: isOn });
  }

  return (
    <ListSection
      title={t('settings.title')}
      footer={footerKey ? t(`assistant:settings.${footerKey}`) : undefined}
    >
      <ListRow
        label={t('settings.language')}
        icon={LANGUAGE_ICON}
        value={getLanguageName(language)}
        onPress={() => router.navigate('/settings/language')}
      />
      {isPermissionDenied ? (
        <ListRow
          label={t('settings.transcribeNewClips')}
          subtitle={t('settings.permissionDenied')}
          icon={ICONS.transcript}
          onPress={() => void permissions.openSystemSettings()}
        />
      ) : (
        <SwitchRow
          label={t('settings.transcribeNewClips')}
          icon={ICONS.transcript}
          isOn={transcribeNewClips}
          onChange={(isOn) => void setTranscribeNewClips(isOn)}
        />
      )}
      <SwitchRow
        label={t('assistant:settings.assistant')}
        icon={ICONS.assistant}
        isOn={assistantEnabled}
        onChange={(isOn) => updateSettings({ assistantEnabled: isOn })}
      />
      {capabilities.hasCloudEndpoint && (
        <SwitchRow
          label={t('assistant:settings.cloudFallback')}
          icon={CLOUD_ICON}
          isOn={cloudFallback}
          disabled={!assistantEnabled}
          onChange={(isOn) => updateSettings({ cloudFallback: isOn })}
        />
      )}
    </ListSection>
  );
}
