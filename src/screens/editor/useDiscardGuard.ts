import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/dialogs/useDialogs';
import type { ExportState } from '../../editing/useCopyExport';

/** Asks before any navigation discards the edit. During an export, going back cancels it instead. */
export function useDiscardGuard(
  hasChanges: boolean,
  { status }: ExportState,
  cancelExport: () => void,
): void {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const dialogs = useDialogs();

  usePreventRemove(
    status === 'exporting' || (status === 'idle' && hasChanges),
    async ({ data }) => {
      if (status === 'exporting') return cancelExport();
      const isConfirmed = await dialogs.confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('common:discard'),
        cancelLabel: t('discard.keepEditing'),
        isDestructive: true,
      });
      if (isConfirmed) navigation.dispatch(data.action);
    },
  );
}
