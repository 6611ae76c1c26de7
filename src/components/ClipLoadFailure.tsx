import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ICONS } from './icons';

export function ClipLoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS.warning}
      title={t('clipLoadFailed.title')}
      message={t('clipLoadFailed.message')}
    >
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
