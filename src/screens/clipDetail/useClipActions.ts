import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Clip } from '../../clips/Clip';
import { ICONS, type IconSymbol } from '../../components/icons';
import { showToast } from '../../components/toast/showToast';
import { useDoubleTapGuard } from '../../components/useDoubleTapGuard';
import { usePremiumGate } from '../../components/usePremiumGate';
import { MediaError } from '../../media/MediaEngine';
import { useRuntime } from '../../RuntimeContext';
import { InsufficientStorageError } from '../../storage/freeSpace';
import { useClipDeletion } from '../library/useClipDeletion';

import { useCloseClipSheet } from './ClipSheet';

export type ClipAction = {
  label: string;
  icon: IconSymbol;
  runAction: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
  isLocked?: boolean;
  isDestructive?: boolean;
};

/** The actions of the toolbar and of the More menu. */
export function useClipActions(clip: Clip, isFileMissing: boolean): ClipAction[] {
  const { t } = useTranslation(['clipDetail', 'common']);
  const { clips, playback } = useRuntime();
  const closeSheet = useCloseClipSheet();
  // Closing first keeps "Clip not found" from appearing during the sheet's animation.
  const deleteIfConfirmed = useClipDeletion({ onConfirm: closeSheet });
  const editorGate = usePremiumGate('editor');

  function showFailure(title: string, error: unknown): void {
    showToast({ tone: 'error', title, message: t(`failures.${getFailureReason(error)}`) });
  }

  const sharing = useMutation({
    mutationFn: () => clips.shareClip(clip),
    onError: (error) => showFailure(t('actions.shareFailed'), error),
  });

  const duplication = useMutation({
    mutationFn: () => clips.duplicateClip(clip.id),
    onSuccess: (copy) =>
      showToast({
        tone: 'success',
        title: t('actions.duplicated'),
        message: copy.title,
        action: { label: t('common:view'), onPress: () => router.navigate(`/clip/${copy.id}`) },
      }),
    onError: (error) => showFailure(t('actions.duplicateFailed'), error),
  });

  const shareClip = useDoubleTapGuard(sharing.mutate);
  const duplicateClip = useDoubleTapGuard(duplication.mutate);

  function openEditor(): void {
    playback.pausePlayback();
    editorGate.runWhenUnlocked(() => router.navigate(`/editor/${clip.id}`));
  }

  return [
    {
      label: t('actions.edit'),
      icon: ICONS.edit,
      runAction: openEditor,
      isDisabled: isFileMissing,
      isLocked: editorGate.isLocked,
    },
    {
      label: t('actions.share'),
      icon: ICONS.share,
      runAction: shareClip,
      isDisabled: isFileMissing,
      isBusy: sharing.isPending,
    },
    {
      label: t('actions.duplicate'),
      icon: ICONS.duplicate,
      runAction: duplicateClip,
      isDisabled: isFileMissing,
      isBusy: duplication.isPending,
    },
    {
      label: t('common:delete'),
      icon: ICONS.delete,
      runAction: () => void deleteIfConfirmed([clip]),
      isDestructive: true,
    },
  ];
}

function getFailureReason(error: unknown) {
  if (error instanceof InsufficientStorageError) return 'insufficientStorage';
  return error instanceof MediaError && error.code === 'missingFile' ? 'missingFile' : 'unknown';
}
