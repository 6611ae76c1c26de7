import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';

export function RenderFailureScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('screenFailed.title')}
      message={t('screenFailed.message')}
      actionLabel={t('retry')}
      onAction={retry}
    />
  );
}
