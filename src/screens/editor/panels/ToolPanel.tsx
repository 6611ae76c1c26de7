import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CutPanel } from './CutPanel';
import { FadePanel, SpeedPanel, SwitchPanel, VolumePanel } from './effectPanels';
import { JoinPanel } from './JoinPanel';
import { PanelHint } from './PanelHint';
import { RangeSteppers } from './RangeSteppers';
import { Banner } from '../../../components/Banner';
import type { HandlePair } from '../../../components/timeline/HandlePair';
import type { EditTool } from '../../../editing/editTools';
import type { PreviewPlayer } from '../../../editing/preview/PreviewPlayer';
import type { EditSession } from '../../../editing/useEditSession';
import { getIssueMessage, type RecipeIssue } from '../../../editing/validateRecipe';
import { SCREEN_PADDING } from '../../../theme/tokens';

type Props = {
  tool: EditTool;
  session: EditSession;
  preview: PreviewPlayer;
  handles: HandlePair | null;
  cutIndex: number;
  onSelectCut: (cutIndex: number) => void;
  onShowIssue: (issue: RecipeIssue) => void;
};

/** The controls of the selected tool, with the validation message below them. */
export function ToolPanel({ tool, onShowIssue, ...panelProps }: Props) {
  const { t } = useTranslation('editor');
  const { session, handles } = panelProps;
  const toolIssue = session.issues.find((candidate) => candidate.tool === tool);
  const issue = toolIssue ?? session.issues.at(0);

  function renderControls() {
    switch (tool) {
      case 'trim':
        return (
          <>
            {handles && <RangeSteppers handles={handles} isInvalid={toolIssue !== undefined} />}
            {!issue && <PanelHint text={t('trim.hint')} />}
          </>
        );
      case 'cut':
        return <CutPanel {...panelProps} />;
      case 'fade':
        return <FadePanel session={session} />;
      case 'volume':
        return <VolumePanel session={session} />;
      case 'speed':
        return <SpeedPanel session={session} />;
      case 'join':
        return <JoinPanel session={session} />;
      case 'cleanup':
      case 'extractAudio':
        return <SwitchPanel session={session} field={tool} />;
    }
  }

  return (
    <View style={styles.panel}>
      {renderControls()}
      {issue && (
        <Banner
          tone="error"
          message={getIssueMessage(issue)}
          actions={toolIssue ? [] : [{ label: t('showIssue'), onPress: () => onShowIssue(issue) }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the timeline still when the tool changes.
  panel: {
    minHeight: 116,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 2,
    paddingBottom: 10,
    justifyContent: 'center',
    gap: 8,
  },
});
