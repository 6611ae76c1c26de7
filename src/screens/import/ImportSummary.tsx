import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportCounts } from '../../clips/importing/ImportItem';
import { AppText } from '../../components/AppText';
import { useIosAnnouncement } from '../../components/useIosAnnouncement';
import { SCREEN_PADDING } from '../../theme/tokens';

import { formatImportProgress } from './formatImportProgress';

type Props = { counts: ImportCounts };

export function ImportSummary({ counts }: Props) {
  const { t } = useTranslation('library');
  const { pendingCount, importedCount, failedCount } = counts;

  function getTitle(): string {
    if (pendingCount > 0) return formatImportProgress(counts);
    return importedCount > 0
      ? t('import.importedTitle', { count: importedCount })
      : t('import.nothingImported');
  }

  function getMessage(): string {
    if (pendingCount > 0) return t('import.progressMessage');
    return failedCount > 0
      ? t('import.failedCount', { count: failedCount })
      : t('import.originalsMessage');
  }

  const title = getTitle();
  const message = getMessage();
  useIosAnnouncement(pendingCount > 0 ? title : `${title}. ${message}`);

  return (
    <View aria-live="polite" style={styles.summary}>
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      <AppText variant="callout" color="secondaryLabelColor">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { padding: SCREEN_PADDING, paddingTop: 12, gap: 4 } });
