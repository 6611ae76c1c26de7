import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/dialogs/Dialog';
import { DialogOverlay } from '../../components/dialogs/DialogOverlay';
import { ProgressBar } from '../../components/ProgressBar';

type Props = { progress: number; onCancel: () => void };

export function ExportOverlay({ progress, onCancel }: Props) {
  const { t } = useTranslation(['editor', 'common']);
  // iOS fails a video export when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <DialogOverlay>
      <Dialog
        title={t('export.title')}
        message={t('export.message')}
        buttons={[{ label: t('common:cancel'), variant: 'neutral', onPress: onCancel }]}
      >
        <ProgressBar label={t('export.title')} fraction={progress} />
        <AppText aria-hidden variant="secondary" color="secondaryLabelColor" isCentered>
          {t('export.percent', { percent: Math.round(progress * 100) })}
        </AppText>
      </Dialog>
    </DialogOverlay>
  );
}
