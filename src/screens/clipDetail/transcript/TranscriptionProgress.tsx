import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useRuntime } from '../../../RuntimeContext';
import { SCREEN_PADDING } from '../../../theme/tokens';
import { getLanguageName } from '../../../transcription/languages';
import type { TranscriptionJob } from '../../../transcription/TranscriptionQueue';
import { JobCard } from '../JobCard';

type Props = { clipId: string; job: TranscriptionJob };

export function TranscriptionProgress({ clipId, job }: Props) {
  const { t } = useTranslation('transcript');
  const { transcription } = useRuntime();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <JobCard
        label={t(`job.${job.phase}`, { language: getLanguageName(job.language) })}
        fraction={job.phase === 'transcribing' ? job.fraction : undefined}
        onCancel={() => transcription.cancelJob(clipId)}
      />
      <AppText variant="secondary" color="secondaryLabelColor" style={styles.hint}>
        {t(`job.${job.phase}Hint`)}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12, gap: 10 },
  hint: { paddingHorizontal: SCREEN_PADDING },
});
