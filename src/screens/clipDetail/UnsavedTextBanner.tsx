import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

type Props = { onRetry: () => void };

export function UnsavedTextBanner({ onRetry }: Props) {
  const { t } = useTranslation(['clipDetail', 'common']);
  const retryAction = { label: t('common:retry'), onPress: onRetry };
  return <Banner tone="error" message={t('textNotSaved')} actions={[retryAction]} />;
}
