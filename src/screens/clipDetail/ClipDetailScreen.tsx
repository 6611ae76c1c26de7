import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ClipDetail } from './ClipDetail';
import { ClipSheet } from './ClipSheet';
import { parseClipParameters } from './parseClipParameters';
import { useClip } from '../../clips/clipQueries';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ICONS } from '../../components/icons';
import { LoadingState } from '../../components/LoadingState';

export function ClipDetailScreen() {
  const { t } = useTranslation(['clipDetail', 'common']);
  const { id, startMs, tab } = parseClipParameters(useLocalSearchParams());
  const { data: clip, isPending, isError, refetch } = useClip(id);

  if (clip) return <ClipDetail key={clip.id} clip={clip} startMs={startMs} initialTab={tab} />;

  function renderState() {
    if (isPending) return <LoadingState />;
    if (isError) {
      return (
        <EmptyState
          icon={ICONS.warning}
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
        >
          <Button label={t('common:retry')} onPress={() => void refetch()} />
        </EmptyState>
      );
    }
    return (
      <EmptyState icon={ICONS.waveform} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.openLibrary')} onPress={() => router.dismissTo('/library')} />
      </EmptyState>
    );
  }

  return <ClipSheet>{renderState()}</ClipSheet>;
}
