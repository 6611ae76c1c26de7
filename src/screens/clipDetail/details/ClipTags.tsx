import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../../clips/Clip';
import { useTags } from '../../../clips/clipQueries';
import { ICONS } from '../../../components/icons';
import { Pill } from '../../../components/Pill';
import { TagDot } from '../../../components/tags/TagDot';
import { useTagPicker } from '../../../components/tags/useTagPicker';

type Props = { clip: Clip };

export function ClipTags({ clip }: Props) {
  const { t } = useTranslation('clipDetail');
  const { data: tags = [] } = useTags();
  const openTagPicker = useTagPicker();
  const editTags = () => openTagPicker([clip.id]);
  return (
    <View style={styles.row}>
      {tags
        .filter(({ id }) => clip.tagIds.includes(id))
        .map(({ id, name, color }) => (
          <Pill
            key={id}
            label={name}
            aria-label={t('tags.edit', { name })}
            leading={<TagDot color={color} />}
            onPress={editTags}
            style={styles.pill}
          />
        ))}
      <Pill
        isTinted
        icon={ICONS.add}
        label={t('tags.tag')}
        aria-label={t('tags.add')}
        onPress={editTags}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  pill: { maxWidth: '100%' },
});
