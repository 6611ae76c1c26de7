import { useEffect } from 'react';

import type { AssistantFailure } from '../../assistant/startAssistant';
import { showToast } from '../../components/toast/showToast';
import { i18next } from '../../i18n/i18n';
import { useRuntime } from '../../RuntimeContext';
import type { TranscriptionFailure } from '../../transcription/TranscriptionQueue';

/** The clips whose Transcript tab is on screen. */
const displayedClipIds = new Set<string>();

function showTranscriptionFailure({ clip, reason, isAutomatic }: TranscriptionFailure): void {
  // After a failed second run, the tab shows the earlier transcript and not the failure.
  if (displayedClipIds.has(clip.id) && clip.transcriptStatus !== 'done') return;
  // It would follow every save, and replace the "Clip saved" toast.
  if (isAutomatic && reason === 'unsupported') return;
  showToast({
    tone: 'error',
    title: i18next.t('transcript:failed.toastTitle', { title: clip.title }),
    message: i18next.t(`transcript:errors.${reason}`),
  });
}

function showAssistantFailure({ task, code }: AssistantFailure): void {
  showToast({
    tone: 'error',
    title: i18next.t(`assistant:failed.${task}`),
    message: i18next.t(`assistant:errors.${code}`),
  });
}

/** Reports failed transcriptions and assistant tasks. They outlive Clip Detail, so the root mounts it. */
export function useSpeechToasts(): void {
  const { transcription, assistant } = useRuntime();
  useEffect(() => transcription.addFailureListener(showTranscriptionFailure), [transcription]);
  useEffect(() => assistant.addFailureListener(showAssistantFailure), [assistant]);
}

/** Suppresses the clip's transcription toasts while the caller shows the failure itself. */
export function useInlineTranscriptionFailures(clipId: string): void {
  useEffect(() => {
    displayedClipIds.add(clipId);
    return () => void displayedClipIds.delete(clipId);
  }, [clipId]);
}
