import { useTranslation } from 'react-i18next';

import type { Clip } from '../../clips/Clip';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { reportWriteFailure } from '../../components/toast/showToast';
import { useRuntime } from '../../RuntimeContext';

type Options = {
  /** Called before the clips are deleted. */
  onConfirm?: () => void;
};

/** Returns a function that asks for confirmation, and resolves with whether it deleted the clips. */
export function useClipDeletion({ onConfirm }: Options = {}) {
  const { t } = useTranslation(['library', 'common']);
  const { clips } = useRuntime();
  const dialogs = useDialogs();

  return async (clipsToDelete: readonly Clip[]): Promise<boolean> => {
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
    if (!isConfirmed) return false;
    onConfirm?.();
    return reportWriteFailure(clips.deleteClips(clipsToDelete.map(({ id }) => id)));
  };
}
