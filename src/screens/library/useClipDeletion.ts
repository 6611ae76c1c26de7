import { useTranslation } from 'react-i18next';

import type { Clip } from '../../clips/Clip';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { reportWriteFailure } from '../../components/toast/showToast';
import { useRuntime } from '../../RuntimeContext';

/** Returns a function that asks for confirmation, and resolves with whether it deleted the clips. */
export function useClipDeletion(): (clipsToDelete: readonly Clip[]) => Promise<boolean> {
  const { t } = useTranslation(['library', 'common']);
  const { clips } = useRuntime();
  const dialogs = useDialogs();

  return async (clipsToDelete) => {
    const count = clipsToDelete.length;
    const isConfirmed = await dialogs.confirmAction({
      title:
        count === 1
          ? t('deletion.singleTitle', { title: clipsToDelete[0].title })
          : t('deletion.multipleTitle', { count }),
      message: t('deletion.message', { count }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    return isConfirmed && reportWriteFailure(clips.deleteClips(clipsToDelete.map(({ id }) => id)));
  };
}
