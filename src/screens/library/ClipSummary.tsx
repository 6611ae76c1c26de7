import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import { TagChip } from '../../components/tags/TagChip';

import type { ClipDescription } from './describeClipItem';
import { HighlightedSpans } from './HighlightedSpans';

const VISIBLE_TAG_COUNT = 2;

type Props = { description: ClipDescription; isFavorite: boolean };

/** The title and the line under it. */
export function ClipSummary({ description, isFavorite }: Props) {
  const { t } = useTranslation('library');
  const { title, details, tags, isFileMissing } = description;
  const hiddenTagCount = tags.length - VISIBLE_TAG_COUNT;
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
          <HighlightedSpans {...title} />
        </AppText>
        {isFavorite && <Icon symbol={ICONS.favoriteSolid} size={14} color="favoriteColor" />}
      </View>
      <View style={styles.detailsRow}>
        <AppText
          variant="secondary"
          color={isFileMissing ? 'warningLabelColor' : 'secondaryLabelColor'}
        >
          {isFileMissing ? t('row.missingFile') : details}
        </AppText>
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.slice(0, VISIBLE_TAG_COUNT).map(({ id, name, color }) => (
              <TagChip key={id} color={color}>
                <HighlightedSpans {...name} />
              </TagChip>
            ))}
            {hiddenTagCount > 0 && (
              <AppText variant="caption" color="secondaryLabelColor" style={styles.hiddenTagCount}>
                {t('row.hiddenTagCount', { count: hiddenTagCount })}
              </AppText>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', gap: 3 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1, minWidth: 0 },
  detailsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 4,
  },
  tags: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  hiddenTagCount: { flexShrink: 0 },
});
