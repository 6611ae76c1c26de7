import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/dialogs/useDialogs';
import { ICONS } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { reportWriteFailure } from '../../components/toast/showToast';
import { useClipLengthChoice } from '../../components/useClipLengthChoice';
import { usePremiumGate } from '../../components/usePremiumGate';
import { formatBytes } from '../../i18n/formatBytes';
import { formatClipLength } from '../../i18n/formatDuration';
import { useRuntime } from '../../RuntimeContext';
import { CLIP_LENGTH_PRESETS_SEC } from '../../settings/clipLength';
import { AUDIO_BIT_RATES, type Settings } from '../../settings/Settings';
import { useSettings } from '../../settings/useSettings';

export function RecordingSettingsSection() {
  const { t } = useTranslation(['settings', 'common']);
  const dialogs = useDialogs();
  const { updateSettings } = useRuntime().settings;
  const settings = useSettings();
  const videoGate = usePremiumGate('video');
  const lengthChoice = useClipLengthChoice((defaultClipSec) => saveSettings({ defaultClipSec }));
  // After a refund, the stored values can exceed the tier.
  const lengthSec = Math.min(settings.defaultClipSec, lengthChoice.maximumClipSec);
  const mode = videoGate.isLocked ? 'audio' : settings.defaultMode;

  function saveSettings(changes: Partial<Settings>): void {
    void reportWriteFailure(updateSettings(changes));
  }

  async function chooseDefaultLength(): Promise<void> {
    const choice = await dialogs.chooseAction<number | 'custom'>({
      title: t('recording.defaultLength'),
      actions: [
        ...CLIP_LENGTH_PRESETS_SEC.map((presetSec) => ({
          value: presetSec,
          label: formatClipLength(presetSec),
          isSelected: presetSec === lengthSec,
          isLocked: presetSec > lengthChoice.maximumClipSec,
        })),
        {
          value: 'custom',
          label: t('recording.customLength'),
          isSelected: !CLIP_LENGTH_PRESETS_SEC.includes(lengthSec),
        },
      ],
    });
    if (choice === 'custom') await lengthChoice.chooseCustomLength();
    else if (choice !== null) lengthChoice.chooseLength(choice);
  }

  async function chooseDefaultMode(): Promise<void> {
    const defaultMode = await dialogs.chooseAction({
      title: t('recording.defaultMode'),
      actions: (['audio', 'video'] as const).map((value) => ({
        value,
        label: t(`common:modes.${value}`),
        isSelected: value === mode,
        isLocked: value === 'video' && videoGate.isLocked,
      })),
    });
    if (defaultMode === 'video') videoGate.runWhenUnlocked(() => saveSettings({ defaultMode }));
    else if (defaultMode !== null) saveSettings({ defaultMode });
  }

  async function chooseQuality(): Promise<void> {
    const quality = await dialogs.chooseAction({
      title: t('recording.quality'),
      actions: (['standard', 'high'] as const).map((value) => ({
        value,
        label: t(`qualities.${value}`),
        subtitle: t('qualitySize', { size: formatBytes((AUDIO_BIT_RATES[value] / 8) * 60) }),
        isSelected: value === settings.quality,
      })),
    });
    if (quality !== null) saveSettings({ quality });
  }

  return (
    <ListSection title={t('recording.title')}>
      <ListRow
        icon={ICONS.rewind}
        label={t('recording.defaultLength')}
        value={formatClipLength(lengthSec)}
        onPress={chooseDefaultLength}
      />
      <ListRow
        icon={ICONS.microphone}
        label={t('recording.defaultMode')}
        value={t(`common:modes.${mode}`)}
        onPress={chooseDefaultMode}
      />
      <ListRow
        icon={ICONS.waveform}
        label={t('recording.quality')}
        value={t(`qualities.${settings.quality}`)}
        onPress={chooseQuality}
      />
      <ListRow
        icon={ICONS.shortcuts}
        label={t('recording.shortcuts')}
        onPress={() => router.navigate('/settings/shortcuts')}
      />
    </ListSection>
  );
}
