import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ICONS } from '../../../components/icons';
import { usePermissionStatus } from '../../../permissions/usePermissionStatus';
import { useRuntime } from '../../../RuntimeContext';
import { getLanguageName } from '../../../transcription/languages';
import { useTranscriptionFailureReason } from '../../../transcription/useTranscription';
import { LANGUAGE_ICON } from '../../language/languageIcon';

import { useLanguageMenu } from './useLanguageMenu';

const STATES = {
  none: { icon: ICONS.transcript, actionKey: 'transcribe' },
  noSpeech: { icon: ICONS.waveform, actionKey: 'transcribeAgain' },
  unsupported: { icon: LANGUAGE_ICON, actionKey: 'common:retry' },
  failed: { icon: ICONS.warning, actionKey: 'common:retry' },
} as const;

type Props = { clipId: string; state: keyof typeof STATES };

/** Says why a clip has no transcript, and offers the next step. */
export function MissingTranscript({ clipId, state }: Props) {
  const { t } = useTranslation(['transcript', 'common']);
  const { transcription, permissions } = useRuntime();
  const { selectedLanguage, hasChoices, chooseLanguage, storeLanguage } = useLanguageMenu();
  const isPermissionDenied = usePermissionStatus('speech') === 'denied';
  const failureReason = useTranscriptionFailureReason(clipId) ?? 'recognition';
  const openSettings = () => void permissions.openSystemSettings();

  async function changeLanguage(): Promise<void> {
    const language = await chooseLanguage();
    if (language !== null) await storeLanguage(language);
  }

  if (isPermissionDenied) {
    return (
      <EmptyState
        icon={ICONS.lock}
        title={t('permissionDenied.title')}
        message={t('permissionDenied.message')}
      >
        <Button label={t('common:openSettings')} isCompact onPress={openSettings} />
      </EmptyState>
    );
  }

  const languageName = getLanguageName(selectedLanguage);
  const { icon, actionKey } = STATES[state];
  const message = state === 'failed' ? t(`errors.${failureReason}`) : t(`${state}.message`);
  return (
    <EmptyState icon={icon} title={t(`${state}.title`)} message={message}>
      <Button
        label={t(actionKey)}
        isCompact
        onPress={() => void transcription.transcribeClip(clipId)}
      />
      {failureReason === 'microphonePermission' ? (
        <Button
          label={t('common:openSettings')}
          variant="tinted"
          isCompact
          onPress={openSettings}
        />
      ) : (
        hasChoices && (
          <Button
            label={languageName}
            aria-label={t('languageButton', { language: languageName })}
            icon={LANGUAGE_ICON}
            variant="tinted"
            isCompact
            onPress={() => void changeLanguage()}
          />
        )
      )}
    </EmptyState>
  );
}
