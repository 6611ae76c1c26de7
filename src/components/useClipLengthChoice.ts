import { useTranslation } from 'react-i18next';

import { useTierLimits } from '../billing/useTierLimits';
import { parseClipLength } from '../settings/clipLength';

import { useDialogs } from './dialogs/useDialogs';
import { TIME_INPUT_PROPS } from './timeInputProps';
import { usePremiumGate } from './usePremiumGate';

/** Calls `applyLength` for a length that the tier allows, and opens the Paywall for a longer one. */
export function useClipLengthChoice(applyLength: (lengthSec: number) => void) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { maximumClipSec } = useTierLimits();
  const { runWhenUnlocked } = usePremiumGate('longClips');

  function chooseLength(lengthSec: number): void {
    if (lengthSec <= maximumClipSec) applyLength(lengthSec);
    else runWhenUnlocked(() => applyLength(lengthSec));
  }

  async function chooseCustomLength(): Promise<void> {
    const text = await dialogs.promptText({
      title: t('customLength.title'),
      message: t('customLength.message'),
      label: t('customLength.label'),
      confirmLabel: t('customLength.confirm'),
      inputProps: { ...TIME_INPUT_PROPS, placeholder: t('customLength.placeholder') },
      validateText: (typedText) => {
        const result = parseClipLength(typedText);
        return result.isValid ? null : t(`customLength.errors.${result.reason}`);
      },
    });
    const result = parseClipLength(text ?? '');
    if (result.isValid) chooseLength(result.lengthSec);
  }

  return { maximumClipSec, chooseLength, chooseCustomLength };
}
