import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tag } from '../../clips/Clip';
import { useTagAssignmentCounts, useTags } from '../../clips/clipQueries';
import { useRuntime } from '../../RuntimeContext';
import { createStylesHook } from '../../theme/useColors';
import { AppText } from '../AppText';
import { Checkmark } from '../Checkmark';
import { Dialog } from '../dialogs/Dialog';
import { IconButton } from '../IconButton';
import { ICONS } from '../icons';
import { reportWriteFailure } from '../toast/showToast';
import { Touchable } from '../Touchable';

import { TagDot } from './TagDot';
import { useTagDialogs } from './useTagDialogs';

type Props = { clipIds: readonly string[]; onClose: () => void };

/** Assigns tags to `clipIds`. Each change is saved at once. */
export function TagPickerDialog({ clipIds, onClose }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyles();
  const { clips } = useRuntime();
  const { openTagCreator, openTagEditor } = useTagDialogs();
  const { data: tags } = useTags();
  const { data: assignmentCounts } = useTagAssignmentCounts(clipIds);

  function getCheckedState(tag: Tag): boolean | 'mixed' {
    const clipCount = assignmentCounts?.[tag.id] ?? 0;
    return clipCount > 0 && (clipCount === clipIds.length || 'mixed');
  }

  function toggleTag(tag: Tag): void {
    const changeAssignment = getCheckedState(tag) === true ? clips.unassignTag : clips.assignTag;
    void reportWriteFailure(changeAssignment(clipIds, tag.id));
  }

  return (
    <Dialog
      title={t('tags.title')}
      message={tags?.length === 0 ? t('tags.empty') : undefined}
      buttons={[
        { label: t('tags.newTag'), variant: 'neutral', onPress: () => openTagCreator(clipIds) },
        { label: t('common:done'), onPress: onClose },
      ]}
    >
      <View>
        {tags?.map((tag, index) => (
          <View key={tag.id} style={[styles.row, index > 0 && styles.dividedRow]}>
            <Touchable
              role="checkbox"
              aria-checked={getCheckedState(tag)}
              haptic="selection"
              onPress={() => toggleTag(tag)}
              style={styles.checkbox}
            >
              <Checkmark state={getCheckedState(tag)} />
              <AppText style={styles.name}>{tag.name}</AppText>
              <TagDot color={tag.color} size={10} />
            </Touchable>
            <IconButton
              label={t('tags.editLabel', { name: tag.name })}
              icon={ICONS.rename}
              size={20}
              onPress={() => openTagEditor(tag)}
            />
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  dividedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.dividerColor },
  checkbox: {
    flex: 1,
    minHeight: 48,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  name: { flexShrink: 1 },
}));
