import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ICONS } from '../../components/icons';
import { formatClipLength } from '../../i18n/formatDuration';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';

/** Stays enabled during a save: each press queues its own clip. */
export function SaveClipButton({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('record');
  const { commands } = useRuntime();
  const { hasBuffer, selectedClipSec } = useRecorderSession();
  return (
    <Button
      label={t('buttons.save')}
      detail={t('buttons.saveDetail', { length: formatClipLength(selectedClipSec) })}
      icon={ICONS.save}
      haptic="medium"
      disabled={!hasBuffer}
      onPress={() => void commands.requestSave('screen')}
      style={isCompact && { minHeight: 48 }}
    />
  );
}
