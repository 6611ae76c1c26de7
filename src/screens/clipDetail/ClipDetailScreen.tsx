import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useClip } from '../../clips/clipQueries';
import { Button } from '../../components/Button';
import { ClipLoadFailure } from '../../components/ClipLoadFailure';
import { EmptyState } from '../../components/EmptyState';
import { ICONS } from '../../components/icons';
import { LoadingState } from '../../components/LoadingState';

import { ClipDetail } from './ClipDetail';
import { ClipSheet } from './ClipSheet';
import { parseClipParameters } from './parseClipParameters';

export function ClipDetailScreen() {
  const { t } = useTranslation('clipDetail');
  const { id, startMs, tab } = parseClipParameters(useLocalSearchParams());
  const { data: clip, isPending, isError, refetch } = useClip(id);

  if (clip) return <ClipDetail key={clip.id} clip={clip} startMs={startMs} initialTab={tab} />;

  function renderState() {
    if (isPending) return <LoadingState />;
    if (isError) return <ClipLoadFailure onRetry={() => void refetch()} />;
    return (
      <EmptyState icon={ICONS.waveform} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.openLibrary')} onPress={() => router.dismissTo('/library')} />
      </EmptyState>
    );
  }

  return <ClipSheet>{renderState()}</ClipSheet>;
}
