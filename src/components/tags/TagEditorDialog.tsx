import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tag } from '../../clips/Clip';
import {
  findTagNameProblem,
  MAXIMUM_TAG_NAME_LENGTH,
  type TagNameProblem,
} from '../../clips/tagName';
import { findLeastUsedColor } from '../../clips/TagRepository';
import { Button } from '../Button';
import { Dialog } from '../dialogs/Dialog';
import { TextField } from '../TextField';
import { reportWriteFailure } from '../toast/showToast';

import { TagColorPicker } from './TagColorPicker';

type Props = {
  /** Omitted for a new tag. */
  tag?: Tag;
  otherTags: readonly Tag[];
  /** The dialog stays open, with the typed name, when this rejects. */
  onSave: (fields: Omit<Tag, 'id'>) => Promise<unknown>;
  onDelete?: () => void;
  onClose: () => void;
};

export function TagEditorDialog({ tag, otherTags, onSave, onDelete, onClose }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const [name, setName] = useState(tag?.name ?? '');
  const [color, setColor] = useState(tag?.color ?? findLeastUsedColor(otherTags));
  const [problem, setProblem] = useState<TagNameProblem | null>(null);
  const isSavingRef = useRef(false);

  async function saveTag(): Promise<void> {
    const nameProblem = findTagNameProblem(name, otherTags);
    setProblem(nameProblem);
    if (nameProblem || isSavingRef.current) return;
    isSavingRef.current = true;
    if (await reportWriteFailure(onSave({ name, color }))) onClose();
    else isSavingRef.current = false;
  }

  return (
    <Dialog
      title={t(tag ? 'tags.editTag' : 'tags.newTag')}
      buttons={[
        { label: t('common:cancel'), variant: 'neutral', onPress: onClose },
        { label: t(tag ? 'common:save' : 'tags.create'), onPress: saveTag },
      ]}
    >
      <TextField
        autoFocus={!tag}
        returnKeyType="done"
        submitBehavior="submit"
        label={t('tags.name')}
        value={name}
        errorMessage={
          problem && t(`tags.problems.${problem}`, { maximumLength: MAXIMUM_TAG_NAME_LENGTH })
        }
        onChangeText={(text) => {
          setName(text);
          setProblem(null);
        }}
        onSubmitEditing={saveTag}
      />
      <TagColorPicker selectedColor={color} onSelect={setColor} />
      {onDelete && (
        <Button isCompact variant="destructive" label={t('tags.deleteTag')} onPress={onDelete} />
      )}
    </Dialog>
  );
}
