import { router } from 'expo-router';
import { use, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ClipFilter } from '../../clips/search/readClipPage';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ICONS } from '../../components/icons';
import { TabBarInsetContext } from '../../components/TabBarInsetContext';
import { useKeyboardHeight } from '../../components/useKeyboardHeight';
import { BAR_PITCH, BAR_WIDTH } from '../../components/waveform/createBarPath';
import { WaveformBars } from '../../components/waveform/WaveformBars';
import { useColors } from '../../theme/useColors';

import { isChipFilterEmpty } from './useChipFilter';

const ILLUSTRATION_HEIGHT = 76;
const ILLUSTRATION_BARS = Array.from({ length: 50 }, (_, index) => {
  const envelope = Math.abs(Math.sin(index / 4.4 + 0.2)) * (0.7 + 0.3 * Math.sin(index / 9 - 0.6));
  return 40 + 215 * envelope * (0.85 + 0.15 * Math.sin(index * 2.1));
});
const FIRST_SAVED_BAR_INDEX = 31;

export function EmptyLibrary({ onImport }: { onImport: () => void }) {
  const { t } = useTranslation('library');
  return (
    <Placeholder
      illustration={<BufferIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button
        label={t('empty.record')}
        onPress={() => router.navigate('/')}
        style={styles.button}
      />
      <Button label={t('empty.import')} variant="tinted" onPress={onImport} style={styles.button} />
    </Placeholder>
  );
}

export function NoResults({
  filter,
  onClearFilters,
}: {
  filter: ClipFilter;
  onClearFilters: () => void;
}) {
  const { t } = useTranslation('library');
  const hasChips = !isChipFilterEmpty(filter);
  return (
    <Placeholder
      icon={ICONS.search}
      title={
        filter.query
          ? t('noResults.searchTitle', { query: filter.query })
          : t('noResults.filterTitle')
      }
      message={t(hasChips ? 'noResults.filterMessage' : 'noResults.searchMessage')}
    >
      {hasChips && (
        <Button
          isCompact
          variant="tinted"
          label={t('noResults.clearFilters')}
          onPress={onClearFilters}
        />
      )}
    </Placeholder>
  );
}

export function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['library', 'common']);
  return (
    <Placeholder icon={ICONS.error} title={t('loadFailed.title')} message={t('loadFailed.message')}>
      <Button isCompact variant="tinted" label={t('common:retry')} onPress={onRetry} />
    </Placeholder>
  );
}

/** An `EmptyState` centered above the tab bar or the keyboard. */
function Placeholder(props: ComponentProps<typeof EmptyState>) {
  const paddingBottom = Math.max(use(TabBarInsetContext), useKeyboardHeight());
  return (
    <View style={[styles.placeholder, { paddingBottom }]}>
      <EmptyState {...props} />
    </View>
  );
}

/** A waveform whose latest part is kept. */
function BufferIllustration() {
  const { tintColor } = useColors();
  const barsWidth = ILLUSTRATION_BARS.length * BAR_PITCH;
  const barProps = { bars: ILLUSTRATION_BARS, height: ILLUSTRATION_HEIGHT };
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={barsWidth + BAR_WIDTH} height={ILLUSTRATION_HEIGHT}>
        <WaveformBars {...barProps} color="unplayedBarColor" endIndex={FIRST_SAVED_BAR_INDEX} />
        <WaveformBars {...barProps} color="tintColor" startIndex={FIRST_SAVED_BAR_INDEX} />
        <Rect
          x={barsWidth}
          width={BAR_WIDTH}
          height={ILLUSTRATION_HEIGHT}
          rx={1}
          fill={tintColor}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
  illustration: { marginBottom: 16 },
  button: { minWidth: 130 },
});
