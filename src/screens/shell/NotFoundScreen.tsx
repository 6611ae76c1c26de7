import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('notFound.title')}
      message={t('notFound.message')}
      actionLabel={t('notFound.action')}
      onAction={() => router.dismissTo('/')}
    />
  );
}
