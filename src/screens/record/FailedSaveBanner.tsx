import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { showWriteFailureToast } from '../../components/toast/showToast';
import { formatTimeOfDay } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import type { FailedSave } from '../../recording/RecorderSession';
import { useRuntime } from '../../RuntimeContext';

export function FailedSaveBanner({ clipId, durationMs, capturedAt, reason, mode }: FailedSave) {
  const { t } = useTranslation(['record', 'common']);
  const { commands } = useRuntime();
  const dialogs = useDialogs();

  async function discardSave(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('dialogs.discardSave.title'),
      message: t('dialogs.discardSave.message'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { status } = await commands.discardFailedSave(clipId);
    if (status === 'requestFailed') showWriteFailureToast();
  }

  async function saveWithVideoLoss(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('dialogs.partialSave.title'),
      message: t('dialogs.partialSave.message'),
      confirmLabel: t('common:save'),
    });
    if (isConfirmed) await commands.retrySave(clipId, { allowsVideoLoss: true });
  }

  return (
    <Banner
      tone="error"
      message={t(`notices.failedSave.${reason}`, {
        length: formatDuration(durationMs),
        time: formatTimeOfDay(new Date(capturedAt)),
      })}
      actions={[
        { label: t('common:discard'), onPress: discardSave },
        ...(mode === 'video'
          ? [{ label: t('notices.saveAnyway'), onPress: saveWithVideoLoss }]
          : []),
        { label: t('common:retry'), onPress: () => void commands.retrySave(clipId) },
      ]}
    />
  );
}
