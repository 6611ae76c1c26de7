import { useDialogs } from '../dialogs/useDialogs';

import { TagPickerDialog } from './TagPickerDialog';

/** Returns a function that opens the dialog that assigns, creates and edits the tags of `clipIds`. */
export function useTagPicker(): (clipIds: readonly string[]) => void {
  const { showDialog } = useDialogs();
  return (clipIds) =>
    void showDialog((closeDialog) => (
      <TagPickerDialog clipIds={clipIds} onClose={() => closeDialog(null)} />
    ));
}
