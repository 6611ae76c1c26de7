import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { usePermissionStatus } from '../../permissions/usePermissionStatus';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';
import { CONTENT_COLUMN, SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

import { FailedSaveBanner } from './FailedSaveBanner';

export function RecordNotices() {
  const { t } = useTranslation(['record', 'common']);
  const styles = useStyles();
  const { openSystemSettings } = useRuntime().permissions;
  const { state, failedSaves, isStorageLow } = useRecorderSession();
  const [isNotificationNoticeHidden, setIsNotificationNoticeHidden] = useState(false);
  const explainsNotifications =
    usePermissionStatus('notifications') === 'denied' &&
    state !== 'idle' &&
    !isNotificationNoticeHidden;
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
            actions={[
              { label: t('notices.hide'), onPress: () => setIsNotificationNoticeHidden(true) },
              { label: t('common:openSettings'), onPress: openSystemSettings },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING, paddingTop: 10 },
  // Opaque, because the banners' fills are translucent and can lie over the camera preview.
  notices: { borderRadius: 12, gap: 6, backgroundColor: colors.screenSurface },
}));
