import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/dialogs/useDialogs';
import { reportWriteFailure } from '../../components/toast/showToast';
import { useRuntime } from '../../RuntimeContext';

/** Returns a function that shows the consent reminder until the user has accepted it once. */
export function useVideoConsent(): () => Promise<boolean> {
  const { t } = useTranslation('record');
  const { flagStore } = useRuntime().services;
  const dialogs = useDialogs();

  return async () => {
    if (await flagStore.hasFlag('videoConsentShown')) return true;
    const isAccepted = await dialogs.confirmAction({
      title: t('dialogs.videoConsent.title'),
      message: t('dialogs.videoConsent.message'),
      confirmLabel: t('dialogs.videoConsent.confirm'),
    });
    if (isAccepted) await reportWriteFailure(flagStore.setFlag('videoConsentShown'));
    return isAccepted;
  };
}
