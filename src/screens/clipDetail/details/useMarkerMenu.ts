import { useTranslation } from 'react-i18next';

import type { Marker } from '../../../clips/Clip';
import { useDialogs } from '../../../components/dialogs/useDialogs';
import { ICONS } from '../../../components/icons';
import { reportWriteFailure, showToast } from '../../../components/toast/showToast';
import { useRuntime } from '../../../RuntimeContext';

/** Returns a function that offers Rename and Delete for a marker that is shown as `label`. */
export function useMarkerMenu() {
  const { t } = useTranslation(['clipDetail', 'common']);
  const { clips } = useRuntime();
  const dialogs = useDialogs();

  async function renameMarker(marker: Marker, label: string): Promise<void> {
    const text = await dialogs.promptText({
      title: t('markers.renameTitle'),
      label: t('markers.name'),
      initialText: label,
      validateText: (name) => (name.trim() === '' ? t('markers.nameRequired') : null),
    });
    if (text !== null) await reportWriteFailure(clips.renameMarker(marker.id, text.trim()));
  }

  async function deleteMarker(marker: Marker): Promise<void> {
    if (!(await reportWriteFailure(clips.deleteMarker(marker.id)))) return;
    const restoreMarker = () => void reportWriteFailure(clips.addMarker(marker.clipId, marker));
    showToast({
      tone: 'info',
      title: t('markers.deleted'),
      action: { label: t('markers.undo'), onPress: restoreMarker },
    });
  }

  return async function openMarkerMenu(marker: Marker, label: string): Promise<void> {
    const action = await dialogs.chooseAction<'rename' | 'delete'>({
      title: label,
      actions: [
        { value: 'rename', label: t('actions.rename'), icon: ICONS.rename },
        { value: 'delete', label: t('common:delete'), icon: ICONS.delete, isDestructive: true },
      ],
    });
    if (action === 'rename') await renameMarker(marker, label);
    if (action === 'delete') await deleteMarker(marker);
  };
}
