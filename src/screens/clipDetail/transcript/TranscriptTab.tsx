import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Clip } from '../../../clips/Clip';
import { useTranscriptSegments } from '../../../clips/clipQueries';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import {
  useTranscriptionFailureReason,
  useTranscriptionJob,
} from '../../../transcription/useTranscription';
import { useInlineTranscriptionFailures } from '../useSpeechToasts';

import { MissingTranscript } from './MissingTranscript';
import { SegmentList } from './SegmentList';
import { TranscriptionProgress } from './TranscriptionProgress';

type Props = { clip: Clip };

export function TranscriptTab({ clip }: Props) {
  useInlineTranscriptionFailures(clip.id);
  return (
    <View style={styles.tab}>
      <TranscriptContent clip={clip} />
    </View>
  );
}

function TranscriptContent({ clip }: Props) {
  const { t } = useTranslation(['transcript', 'common']);
  const { width: windowWidth } = useWindowDimensions();
  const job = useTranscriptionJob(clip.id);
  const failureReason = useTranscriptionFailureReason(clip.id);
  const { data: segments, isError, isFetching, refetch } = useTranscriptSegments(clip.id);

  if (job) return <TranscriptionProgress clipId={clip.id} job={job} />;
  if (segments?.length) {
    // A rotation rewraps every row, so the list remounts and finds the current segment again.
    return <SegmentList key={windowWidth} clip={clip} segments={segments} />;
  }
  if (isError) {
    return (
      <EmptyState title={t('loadFailed.title')} message={t('loadFailed.message')}>
        <Button label={t('common:retry')} isCompact onPress={() => void refetch()} />
      </EmptyState>
    );
  }

  // The queries are read again after a job, so they trail its end.
  const status = clip.transcriptStatus;
  if (isFetching || (status === 'pending' && !failureReason)) return <LoadingState />;
  return <MissingTranscript clipId={clip.id} state={MISSING_STATES[status]} />;
}

const MISSING_STATES = {
  none: 'none',
  done: 'noSpeech',
  unsupported: 'unsupported',
  failed: 'failed',
  // A full disk can keep a failed job from storing its status.
  pending: 'failed',
} as const;

const styles = StyleSheet.create({ tab: { flex: 1 } });
