import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStorageUsage } from '../../clips/clipQueries';
import type { StorageUsage } from '../../clips/readStorageUsage';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { LoadingState } from '../../components/LoadingState';
import { formatBytes } from '../../i18n/formatBytes';
import { SCREEN_PADDING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const KINDS = [
  { key: 'audioBytes', color: 'tintColor' },
  { key: 'videoBytes', color: 'videoColor' },
  { key: 'bufferBytes', color: 'recordingColor' },
] as const;

export function StorageSection() {
  const { t } = useTranslation(['settings', 'common']);
  const { data: usage, isPending, isError, refetch } = useStorageUsage();
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <ListSection title={t('storage.title')}>
      {isPending && <LoadingState />}
      {isError && (
        <ListRow label={t('storage.failed')} value={t('common:retry')} onPress={refetch} />
      )}
      {usage && <StorageChart usage={usage} />}
    </ListSection>
  );
}

function StorageChart({ usage }: { usage: StorageUsage }) {
  const { t } = useTranslation('settings');
  const colors = useColors();
  const usedBytes = usage.audioBytes + usage.videoBytes + usage.bufferBytes;
  return (
    <View accessible style={styles.chart}>
      <View style={styles.totals}>
        <AppText>{t('storage.used', { size: formatBytes(usedBytes) })}</AppText>
        <AppText variant="secondary" color="secondaryLabelColor">
          {t('storage.free', { size: formatBytes(usage.freeBytes) })}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.controlFill }]}>
        {KINDS.filter(({ key }) => usage[key] > 0).map(({ key, color }) => (
          <View
            key={key}
            style={{ flex: usage[key] / usedBytes, minWidth: 4, backgroundColor: colors[color] }}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {KINDS.map(({ key, color }) => (
          <View key={key} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <AppText variant="caption" color="secondaryLabelColor">
              {t(`storage.${key}`, { size: formatBytes(usage[key]) })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { padding: SCREEN_PADDING, gap: 10 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  bar: { height: 10, borderRadius: 5, overflow: 'hidden', flexDirection: 'row', gap: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
