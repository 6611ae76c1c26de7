import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Clip } from '../../../clips/Clip';
import { useClipList } from '../../../clips/clipQueries';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FocusedHeading } from '../../../components/FocusedHeading';
import { LoadingState } from '../../../components/LoadingState';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { formatDay } from '../../../i18n/formatDate';
import { formatDuration } from '../../../i18n/formatDuration';
import { createStylesHook } from '../../../theme/useColors';

type Props = {
  excludedIds: readonly string[];
  /** Receives the clip IDs in the order that they were picked, or null on cancellation. */
  onClose: (clipIds: string[] | null) => void;
};

/** A dialog card of its own, because a virtualized list cannot be inside `Dialog`'s scroll view. */
export function ClipPicker({ excludedIds, onClose }: Props) {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const { data = [], isPending, isError, hasNextPage, fetchNextPage } = useClipList({ query });
  const clips = data.map((item) => item.clip).filter((clip) => !excludedIds.includes(clip.id));

  function toggleClip(clipId: string): void {
    setPickedIds((ids) =>
      ids.includes(clipId) ? ids.filter((id) => id !== clipId) : [...ids, clipId],
    );
  }

  function renderList() {
    if (isPending) return <LoadingState />;
    if (clips.length === 0) {
      const emptyMessage = t(query.trim() ? 'join.noMatches' : 'join.noClips');
      return (
        <AppText variant="callout" color="secondaryLabelColor" isCentered style={styles.message}>
          {isError ? t('join.loadFailed') : emptyMessage}
        </AppText>
      );
    }
    return (
      <FlashList
        data={clips}
        extraData={pickedIds}
        keyExtractor={(clip) => clip.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
        renderItem={({ item: clip }) => (
          <ClipRow clip={clip} pickIndex={pickedIds.indexOf(clip.id)} onPress={toggleClip} />
        )}
      />
    );
  }

  const count = pickedIds.length;
  return (
    <View role="dialog" aria-label={t('join.pickerTitle')} style={styles.card}>
      <View style={styles.header}>
        <FocusedHeading variant="headline">{t('join.pickerTitle')}</FocusedHeading>
        <TextField
          label={t('join.search')}
          value={query}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setQuery}
        />
      </View>
      <View style={styles.list}>{renderList()}</View>
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="neutral"
          label={t('common:cancel')}
          onPress={() => onClose(null)}
          style={styles.button}
        />
        <Button
          isCompact
          label={count > 0 ? t('join.confirmCount', { count }) : t('join.confirm')}
          disabled={count === 0}
          onPress={() => onClose(pickedIds)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

type RowProps = { clip: Clip; pickIndex: number; onPress: (clipId: string) => void };

function ClipRow({ clip, pickIndex, onPress }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPicked = pickIndex >= 0;
  const details = [
    t(`modes.${clip.type}`),
    formatDuration(clip.durationMs),
    formatDay(new Date(clip.createdAt)),
  ];
  return (
    <Touchable
      role="checkbox"
      haptic="selection"
      aria-checked={isPicked}
      onPress={() => onPress(clip.id)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {clip.title}
        </AppText>
        <AppText variant="secondary" color="secondaryLabelColor">
          {details.join(' · ')}
        </AppText>
      </View>
      <View style={[styles.badge, isPicked && styles.pickedBadge]}>
        {isPicked && (
          <AppText variant="sectionTitle" color="inverseLabelColor" maxFontSizeMultiplier={1}>
            {pickIndex + 1}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: '100%',
    maxWidth: 400,
    height: 540,
    flexShrink: 1,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: colors.listCellSurface,
  },
  header: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 8 },
  list: { flex: 1, justifyContent: 'center' },
  message: { padding: 20 },
  buttons: { padding: 20, paddingTop: 12, flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
  row: {
    paddingHorizontal: 20,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 1 },
  badge: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: colors.secondaryLabelColor,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pickedBadge: { borderColor: colors.tintSolidFill, backgroundColor: colors.tintSolidFill },
}));
