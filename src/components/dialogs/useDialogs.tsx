import { use, useMemo } from 'react';

import { i18next } from '../../i18n/i18n';
import type { ButtonVariant } from '../Button';
import { ActionMenu, type ActionMenuOptions } from './ActionMenu';
import { Dialog } from './Dialog';
import { DialogContext, type ShowDialog } from './DialogProvider';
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
  function chooseButton<const Value>({ buttons, ...text }: ButtonChoiceOptions<Value>) {
    return showDialog<Value>((closeDialog) => (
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
    return showDialog<Value>((closeDialog) => <ActionMenu {...options} onSelect={closeDialog} />);
  }

  function promptText(options: TextPromptOptions) {
    return showDialog<string>((closeDialog) => (
      <TextPromptDialog {...options} onClose={closeDialog} />
    ));
  }

  return { showDialog, chooseButton, confirmAction, chooseAction, promptText };
}
