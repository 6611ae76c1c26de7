import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast/showToast';
import { useRuntime } from '../../RuntimeContext';

/** Returns a function that opens the system picker, and then the Import sheet for a selection. */
export function useImportPicker(onFilesPicked?: () => void): () => Promise<void> {
  const { t } = useTranslation('library');
  const { importer } = useRuntime().clips;
  return async () => {
    try {
      if (!(await importer.pickFiles())) return;
      onFilesPicked?.();
      router.navigate('/import');
    } catch {
      showToast({
        tone: 'error',
        title: t('import.pickerFailed.title'),
        message: t('import.pickerFailed.message'),
      });
    }
  };
}
