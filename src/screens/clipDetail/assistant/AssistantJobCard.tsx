import { useTranslation } from 'react-i18next';

import type { AssistantJob } from '../../../assistant/startAssistant';
import { useRuntime } from '../../../RuntimeContext';
import { useTranscriptionJob } from '../../../transcription/useTranscription';
import { JobCard } from '../JobCard';

type Props = { clipId: string; job: AssistantJob };

export function AssistantJobCard({ clipId, job }: Props) {
  const { t } = useTranslation('assistant');
  const { assistant } = useRuntime();
  const transcriptionJob = useTranscriptionJob(clipId);
  const progress = job.phase === 'transcribing' ? transcriptionJob : job;
  return (
    <JobCard
      label={t(`job.${job.phase === 'generating' ? job.task : job.phase}`)}
      fraction={progress && 'fraction' in progress ? progress.fraction : undefined}
      onCancel={() => assistant.cancelTask(clipId)}
    />
  );
}
