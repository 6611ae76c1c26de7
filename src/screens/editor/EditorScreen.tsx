import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useClip } from '../../clips/clipQueries';
import { Button } from '../../components/Button';
import { ClipLoadFailure } from '../../components/ClipLoadFailure';
import { ClosableSheet } from '../../components/ClosableSheet';
import { EmptyState } from '../../components/EmptyState';
import { ICONS } from '../../components/icons';
import { LoadingState } from '../../components/LoadingState';
import { usePremiumGate } from '../../components/usePremiumGate';
import { useRuntime } from '../../RuntimeContext';

import { EditorSheet } from './EditorSheet';

export function EditorScreen() {
  const { t } = useTranslation('editor');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { clips } = useRuntime();
  const { data: clip, isPending, isError, refetch } = useClip(id);
  const { isLocked, runWhenUnlocked } = usePremiumGate('editor');

  if (clip && !isLocked && !clips.isFileMissing(clip)) {
    return <EditorSheet key={clip.id} clip={clip} />;
  }

  function renderState() {
    if (isPending) return <LoadingState />;
    if (isError) return <ClipLoadFailure onRetry={() => void refetch()} />;
    if (clip && isLocked) {
      return (
        <EmptyState icon={ICONS.lock} title={t('locked.title')} message={t('locked.message')}>
          <Button label={t('locked.action')} onPress={() => runWhenUnlocked()} />
        </EmptyState>
      );
    }
    const state = clip ? 'missingFile' : 'missingClip';
    return (
      <EmptyState
        icon={ICONS.warning}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
      />
    );
  }

  return <ClosableSheet title={t('title')}>{renderState()}</ClosableSheet>;
}
