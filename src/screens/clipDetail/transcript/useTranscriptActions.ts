import { useTranslation } from 'react-i18next';

import type { Clip, TranscriptSegment } from '../../../clips/Clip';
import { useDialogs } from '../../../components/dialogs/useDialogs';
import { ICONS, type IconSymbol } from '../../../components/icons';
import { showToast } from '../../../components/toast/showToast';
import { useRuntime } from '../../../RuntimeContext';
import { formatPlainText, formatSrt } from '../../../transcription/formatTranscript';
import { getLanguageName } from '../../../transcription/languages';

import { useLanguageMenu } from './useLanguageMenu';

const SUBTITLES_ICON: IconSymbol = { ios: 'captions.bubble', android: 'subtitles' };

export function useTranscriptActions(clip: Clip, segments: TranscriptSegment[]) {
  const { t } = useTranslation(['transcript', 'common']);
  const { services, clips, transcription, permissions } = useRuntime();
  const dialogs = useDialogs();
  const { selectedLanguage, hasChoices, chooseLanguage, storeLanguage } = useLanguageMenu();

  function showExportFailure(): void {
    const title = t('actions.exportFailedTitle');
    showToast({ tone: 'error', title, message: t('actions.exportFailedMessage') });
  }

  function copyTranscript(): void {
    services
      .copyToClipboard(formatPlainText(segments))
      .then(() => showToast({ tone: 'success', title: t('actions.copied') }), showExportFailure);
  }

  async function shareTranscript(): Promise<void> {
    const extension = await dialogs.chooseAction({
      title: t('actions.share'),
      actions: [
        { value: 'txt', label: t('actions.shareText'), icon: ICONS.transcript },
        { value: 'srt', label: t('actions.shareSrt'), icon: SUBTITLES_ICON },
      ],
    });
    if (extension === null) return;
    const text = extension === 'srt' ? formatSrt(segments) : formatPlainText(segments);
    await clips.shareTextFile({ title: clip.title, extension, text }).catch(showExportFailure);
  }

  /** The wrong language is the usual reason to transcribe again, so it asks for that first. */
  async function transcribeAgain(): Promise<void> {
    const language = hasChoices ? await chooseLanguage() : selectedLanguage;
    if (language === null) return;
    const isConfirmed = await dialogs.confirmAction({
      title: t('actions.replaceTitle', { language: getLanguageName(language) }),
      message: t('actions.replaceMessage'),
      confirmLabel: t('transcribe'),
    });
    if (!isConfirmed || !(await storeLanguage(language))) return;
    if ((await transcription.transcribeClip(clip.id)) === 'permissionDenied') {
      showToast({
        tone: 'error',
        title: t('permissionDenied.title'),
        action: { label: t('common:openSettings'), onPress: permissions.openSystemSettings },
      });
    }
  }

  return { copyTranscript, shareTranscript, transcribeAgain };
}
