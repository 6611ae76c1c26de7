import { use, useMemo } from 'react';

import { i18next } from '../../i18n/i18n';
import type { ButtonVariant } from '../Button';

import { ActionMenu, type ActionMenuOptions } from './ActionMenu';
import { Dialog } from './Dialog';
import { DialogContext, type RenderDialog, type ShowDialog } from './DialogProvider';
import { TextPromptDialog, type TextPromptOptions } from './TextPromptDialog';

type DialogText = { title: string; message?: string };
type ConfirmOptions = DialogText & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type ButtonChoiceOptions<Value> = DialogText & {
  buttons: { value: Value; label: string; variant?: ButtonVariant }[];
};

/** Each function resolves with the user's choice, or null (false) on dismissal. */
export function useDialogs() {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useDialogs requires a DialogProvider');
  return useMemo(() => createDialogs(showDialog), [showDialog]);
}

function createDialogs(showDialog: ShowDialog) {
  const openTitles = new Set<string>();

  /** Two taps can both be handled before the first dialog covers its button. */
  async function showUniqueDialog<Result>(title: string, renderDialog: RenderDialog<Result>) {
    if (openTitles.has(title)) return null;
    openTitles.add(title);
    const result = await showDialog(renderDialog);
    openTitles.delete(title);
    return result;
  }

  function chooseButton<const Value>({ buttons, ...text }: ButtonChoiceOptions<Value>) {
    return showUniqueDialog<Value>(text.title, (closeDialog) => (
      <Dialog
        {...text}
        buttons={buttons.map(({ value, ...button }) => ({
          ...button,
          onPress: () => closeDialog(value),
        }))}
      />
    ));
  }

  async function confirmAction(options: ConfirmOptions): Promise<boolean> {
    const { confirmLabel, cancelLabel = i18next.t('cancel'), isDestructive, ...text } = options;
    const isConfirmed = await chooseButton<boolean>({
      ...text,
      buttons: [
        { value: false, label: cancelLabel, variant: 'neutral' },
        { value: true, label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary' },
      ],
    });
    return isConfirmed === true;
  }

  function chooseAction<const Value>(options: ActionMenuOptions<Value>) {
    return showUniqueDialog<Value>(options.title, (closeDialog) => (
      <ActionMenu {...options} onSelect={closeDialog} />
    ));
  }

  function promptText(options: TextPromptOptions) {
    return showUniqueDialog<string>(options.title, (closeDialog) => (
      <TextPromptDialog {...options} onClose={closeDialog} />
    ));
  }

  return { showDialog, chooseButton, confirmAction, chooseAction, promptText };
}
