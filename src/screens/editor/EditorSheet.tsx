import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Clip } from '../../clips/Clip';
import { Button } from '../../components/Button';
import { GlassButton } from '../../components/GlassButton';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast/showToast';
import { useCloseScreen } from '../../components/useCloseScreen';
import { listAppliedTools, listAvailableTools, type EditTool } from '../../editing/editTools';
import { usePreviewPlayer } from '../../editing/preview/usePreviewPlayer';
import { useCopyExport } from '../../editing/useCopyExport';
import { useEditSession } from '../../editing/useEditSession';
import type { RecipeIssue } from '../../editing/validateRecipe';

import { createEditorHandles } from './createEditorHandles';
import { EditorTimeline } from './EditorTimeline';
import { EditorTransport } from './EditorTransport';
import { EditSummary } from './EditSummary';
import { ExportOverlay } from './ExportOverlay';
import { IssueBanner } from './IssueBanner';
import { ToolPanel } from './panels/ToolPanel';
import { ToolStrip } from './ToolStrip';
import { useDiscardGuard } from './useDiscardGuard';

export function EditorSheet({ clip }: { clip: Clip }) {
  const { t } = useTranslation(['editor', 'common']);
  const session = useEditSession(clip);
  const { recipe, issues } = session;
  const preview = usePreviewPlayer(session.previewContent);
  const [tool, setTool] = useState<EditTool>('trim');
  const [requestedCutIndex, setCutIndex] = useState(0);
  // An undo can remove the selected cut.
  const cutIndex = Math.min(requestedCutIndex, recipe.cuts.length - 1);
  const handles = createEditorHandles(session, tool, cutIndex);
  const closeEditor = useCloseScreen('/library');
  const appliedTools = listAppliedTools(recipe, clip);

  const { exportState, startExport, cancelExport } = useCopyExport(clip.id, (failure) =>
    showToast({
      tone: 'error',
      title: t('export.failedTitle'),
      message: t(`export.failures.${failure}`),
    }),
  );
  useDiscardGuard(appliedTools.length > 0, exportState, cancelExport);

  // An effect, because the guard must be off before the navigation.
  useEffect(() => {
    if (exportState.status !== 'exported') return;
    showToast({ tone: 'success', title: t('export.succeeded') });
    router.replace({ pathname: '/clip/[id]', params: { id: exportState.copyId } });
  }, [exportState, t]);

  function showIssue(issue: RecipeIssue): void {
    setTool(issue.tool);
    if (issue.tool === 'cut' && issue.index !== undefined) setCutIndex(issue.index);
  }

  return (
    <>
      <View aria-hidden={exportState.status === 'exporting'} style={styles.fill}>
        <Sheet
          title={t('title')}
          onClose={closeEditor}
          leadingAction={<GlassButton label={t('common:cancel')} onPress={closeEditor} />}
          trailingActions={
            <Button
              isCompact
              label={t('exportCopy')}
              disabled={issues.length > 0}
              onPress={() => {
                preview.pausePreview();
                void startExport(recipe);
              }}
            />
          }
        >
          <EditSummary session={session} />
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <EditorTimeline
              session={session}
              preview={preview}
              handles={handles}
              cutIndex={cutIndex}
            />
            <ToolPanel
              tool={tool}
              session={session}
              preview={preview}
              handles={handles}
              cutIndex={cutIndex}
              onSelectCut={setCutIndex}
            />
          </ScrollView>
          <IssueBanner issues={issues} selectedTool={tool} onShowIssue={showIssue} />
          <ToolStrip
            tools={listAvailableTools(clip)}
            selectedTool={tool}
            appliedTools={appliedTools}
            invalidTools={issues.map((issue) => issue.tool)}
            onSelect={setTool}
          />
          <EditorTransport
            preview={preview}
            hasVideo={clip.type === 'video'}
            disabled={issues.length > 0}
          />
        </Sheet>
      </View>
      {exportState.status === 'exporting' && (
        <ExportOverlay progress={exportState.progress} onCancel={cancelExport} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1 } });
