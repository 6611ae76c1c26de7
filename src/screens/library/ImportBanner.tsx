import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { countImportItems } from '../../clips/importing/ImportItem';
import { Banner } from '../../components/Banner';
import { ICONS } from '../../components/icons';
import { useRuntime } from '../../RuntimeContext';
import { SCREEN_PADDING } from '../../theme/tokens';
import { formatImportProgress } from '../import/formatImportProgress';

/** Follows an import whose sheet was closed, and keeps its failures until the user has seen them. */
export function ImportBanner() {
  const { t } = useTranslation(['library', 'common']);
  const { store } = useRuntime().clips.importer;
  const counts = useStore(
    store,
    useShallow(({ items }) => countImportItems(items)),
  );
  const bannerProps = {
    actions: [{ label: t('common:view'), onPress: () => router.navigate('/import') }],
    style: styles.banner,
  };

  if (counts.pendingCount > 0)
    return <Banner {...bannerProps} icon={ICONS.save} message={formatImportProgress(counts)} />;
  if (counts.failedCount === 0) return null;
  return (
    <Banner
      {...bannerProps}
      tone="warning"
      message={t('import.failedCount', { count: counts.failedCount })}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SCREEN_PADDING, marginTop: 4 } });
