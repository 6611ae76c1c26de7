import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { TextField } from '../TextField';

import { Dialog } from './Dialog';

export type TextPromptOptions = {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  confirmLabel?: string;
  inputProps?: TextInputProps;
  /** Returns the inline error message, or null for valid text. */
  validateText?: (text: string) => string | null;
};

type Props = TextPromptOptions & { onClose: (text: string | null) => void };

export function TextPromptDialog(props: Props) {
  const { title, message, label, initialText = '', confirmLabel, inputProps, onClose } = props;
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitText(): void {
    const validationMessage = props.validateText?.(text);
    if (validationMessage) setErrorMessage(validationMessage);
    else onClose(text);
  }

  return (
    <Dialog
      title={title}
      message={message}
      buttons={[
        { label: t('cancel'), variant: 'neutral', onPress: () => onClose(null) },
        { label: confirmLabel ?? t('save'), onPress: submitText },
      ]}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...inputProps}
        label={label}
        value={text}
        errorMessage={errorMessage}
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorMessage(null);
        }}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
