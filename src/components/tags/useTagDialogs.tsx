import { useTranslation } from 'react-i18next';

import type { Tag } from '../../clips/Clip';
import { useTags } from '../../clips/clipQueries';
import { useRuntime } from '../../RuntimeContext';
import { useDialogs } from '../dialogs/useDialogs';
import { reportWriteFailure } from '../toast/showToast';

import { TagEditorDialog } from './TagEditorDialog';

/** The dialogs that create one tag, and that rename, recolor or delete one. */
export function useTagDialogs() {
  const { t } = useTranslation(['library', 'common']);
  const { clips } = useRuntime();
  const dialogs = useDialogs();
  const { data: tags = [] } = useTags();

  /** Assigns the new tag to `clipIds`. */
  function openTagCreator(clipIds: readonly string[]): void {
    void dialogs.showDialog((closeDialog) => (
      <TagEditorDialog
        otherTags={tags}
        onSave={async ({ name, color }) =>
          clips.assignTag(clipIds, (await clips.createTag(name, color)).id)
        }
        onClose={() => closeDialog(null)}
      />
    ));
  }

  async function deleteTagIfConfirmed(tag: Tag): Promise<boolean> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('tags.deleteTitle', { name: tag.name }),
      message: t('tags.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    return isConfirmed && reportWriteFailure(clips.deleteTag(tag.id));
  }

  function openTagEditor(tag: Tag): void {
    void dialogs.showDialog((closeDialog) => (
      <TagEditorDialog
        tag={tag}
        otherTags={tags.filter(({ id }) => id !== tag.id)}
        onSave={(fields) => clips.updateTag({ ...tag, ...fields })}
        onDelete={async () => {
          if (await deleteTagIfConfirmed(tag)) closeDialog(null);
        }}
        onClose={() => closeDialog(null)}
      />
    ));
  }

  return { openTagCreator, openTagEditor };
}
