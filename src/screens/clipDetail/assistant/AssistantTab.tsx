import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ASSISTANT_TASKS } from '../../../assistant/Assistant';
import { useAssistantMode, useClipAssistantState } from '../../../assistant/useAssistant';
import type { Clip } from '../../../clips/Clip';
import { useActionItems } from '../../../clips/clipQueries';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ICONS, type IconSymbol } from '../../../components/icons';
import { LoadingState } from '../../../components/LoadingState';
import { Pill } from '../../../components/Pill';
import { usePremiumGate } from '../../../components/usePremiumGate';
import { useRuntime } from '../../../RuntimeContext';
import { DISABLED_OPACITY, SCREEN_PADDING } from '../../../theme/tokens';

import { ActionItemsCard } from './ActionItemsCard';
import { AssistantJobCard } from './AssistantJobCard';
import { ResultCard } from './ResultCard';
import { SuggestedTitleCard } from './SuggestedTitleCard';

const OFFLINE_ICON: IconSymbol = { ios: 'wifi.slash', android: 'wifi_off' };

type Props = { clip: Clip };

export function AssistantTab({ clip }: Props) {
  const { t } = useTranslation(['assistant', 'common']);
  const { assistant } = useRuntime();
  const mode = useAssistantMode();
  const { isLocked, runWhenUnlocked } = usePremiumGate('assistant');
  const { job, suggestedTitle, emptyActionItemsSource } = useClipAssistantState(clip.id);
  const { data: actionItems = [], isPending, isError, refetch } = useActionItems(clip.id);

  if (isPending) return <LoadingState />;
  // Stored results stay readable after a refund.
  if (isLocked && clip.summary === null && actionItems.length === 0) {
    return (
      <EmptyState icon={ICONS.assistant} title={t('locked.title')} message={t('locked.message')}>
        <Button label={t('locked.action')} isCompact onPress={() => runWhenUnlocked()} />
      </EmptyState>
    );
  }

  const actionItemsSource = actionItems.at(-1)?.source ?? emptyActionItemsSource;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.tasks, mode === 'offline' && styles.offlineTasks]}>
        {ASSISTANT_TASKS.map((task) => (
          <Pill
            key={task}
            label={t(`tasks.${task}`)}
            isTinted
            isLocked={isLocked}
            disabled={job !== undefined}
            accessibilityHint={mode === 'offline' ? t('introduction.offline') : undefined}
            onPress={() => runWhenUnlocked(() => void assistant.runTask(clip.id, task))}
            style={styles.task}
          />
        ))}
      </View>
      {mode === 'offline' && <Banner icon={OFFLINE_ICON} message={t('introduction.offline')} />}
      {job && <AssistantJobCard clipId={clip.id} job={job} />}
      {suggestedTitle && <SuggestedTitleCard clipId={clip.id} {...suggestedTitle} />}
      {clip.summary !== null && (
        <ResultCard task="summary" source={clip.summarySource ?? 'device'}>
          <AppText selectable variant="callout" style={styles.summary}>
            {clip.summary}
          </AppText>
        </ResultCard>
      )}
      {actionItemsSource && <ActionItemsCard items={actionItems} source={actionItemsSource} />}
      {isError && (
        <Banner
          tone="error"
          message={t('loadFailed')}
          actions={[{ label: t('common:retry'), onPress: () => void refetch() }]}
        />
      )}
      {(mode === 'device' || mode === 'cloud') && (
        <AppText variant="secondary" color="secondaryLabelColor" style={styles.footnote}>
          {t(`introduction.${mode}`)}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12, gap: 12 },
  tasks: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // Dimmed and not disabled: a tap explains the cause in a toast.
  offlineTasks: { opacity: DISABLED_OPACITY },
  task: { flexGrow: 1, paddingHorizontal: 8 },
  summary: { lineHeight: 21 },
  footnote: { paddingHorizontal: SCREEN_PADDING },
});
