import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTags } from '../../clips/clipQueries';
import { Pill } from '../../components/Pill';
import { TagDot } from '../../components/tags/TagDot';
import { useTagDialogs } from '../../components/tags/useTagDialogs';
import { SCREEN_PADDING } from '../../theme/tokens';

import { isChipFilterEmpty, type ChipFilter } from './useChipFilter';

const CLIP_TYPES = ['audio', 'video'] as const;

type Props = { filter: ChipFilter; onChange: (filter: ChipFilter) => void };

/** Favorites, one type and one tag combine. A second press clears a chip. */
export function FilterChips({ filter, onChange }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const { data: tags } = useTags();
  const { openTagEditor } = useTagDialogs();

  function getToggleProps<Key extends keyof ChipFilter>(key: Key, value: ChipFilter[Key]) {
    const isSelected = filter[key] === value;
    const onPress = () => onChange({ ...filter, [key]: isSelected ? undefined : value });
    return { role: 'checkbox', isSelected, onPress } as const;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      <Pill
        role="checkbox"
        label={t('filters.all')}
        isSelected={isChipFilterEmpty(filter)}
        onPress={() => onChange({})}
      />
      <Pill label={t('filters.favorites')} {...getToggleProps('isFavorite', true)} />
      {CLIP_TYPES.map((type) => (
        <Pill key={type} label={t(`common:modes.${type}`)} {...getToggleProps('type', type)} />
      ))}
      {tags?.map((tag) => (
        <Pill
          key={tag.id}
          label={tag.name}
          aria-label={t('filters.tagLabel', { name: tag.name })}
          leading={<TagDot color={tag.color} />}
          onLongPress={() => openTagEditor(tag)}
          {...getToggleProps('tagId', tag.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: SCREEN_PADDING, paddingTop: 10, paddingBottom: 6, gap: 8 },
});
