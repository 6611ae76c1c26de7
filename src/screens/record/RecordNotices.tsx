import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { showWriteFailureToast } from '../../components/toast/showToast';
import { formatTimeOfDay } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { usePermissionStatus } from '../../permissions/usePermissionStatus';
import type { FailedSave } from '../../recording/RecorderSession';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';
import { CONTENT_COLUMN, SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

export function RecordNotices() {
  const { t } = useTranslation(['record', 'common']);
  const styles = useStyles();
  const { openSystemSettings } = useRuntime().permissions;
  const { state, failedSaves, isStorageLow } = useRecorderSession();
  const explainsNotifications =
    usePermissionStatus('notifications') === 'denied' && state !== 'idle';
  if (failedSaves.length === 0 && !isStorageLow && !explainsNotifications) return null;

  return (
    <View style={styles.column}>
      <View style={styles.notices}>
        {failedSaves.map((failedSave) => (
          <FailedSaveBanner key={failedSave.clipId} {...failedSave} />
        ))}
        {isStorageLow && <Banner tone="warning" message={t('notices.lowStorage')} />}
        {explainsNotifications && (
          <Banner
            message={t('notices.notificationsDenied')}
            actions={[{ label: t('common:openSettings'), onPress: openSystemSettings }]}
          />
        )}
      </View>
    </View>
  );
}

function FailedSaveBanner({ clipId, durationMs, capturedAt, reason }: FailedSave) {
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

  return (
    <Banner
      tone="error"
      message={t(`notices.failedSave.${reason}`, {
        length: formatDuration(durationMs),
        time: formatTimeOfDay(new Date(capturedAt)),
      })}
      actions={[
        { label: t('common:discard'), onPress: discardSave },
        { label: t('common:retry'), onPress: () => void commands.retrySave(clipId) },
      ]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING, paddingTop: 10 },
  // Opaque, because the banners' fills are translucent and can lie over the camera preview.
  notices: { borderRadius: 12, gap: 6, backgroundColor: colors.screenSurface },
}));
