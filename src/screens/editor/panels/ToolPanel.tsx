import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HandlePair } from '../../../components/timeline/HandlePair';
import type { EditTool } from '../../../editing/editTools';
import type { PreviewPlayer } from '../../../editing/preview/PreviewPlayer';
import type { EditSession } from '../../../editing/useEditSession';
import { SCREEN_PADDING } from '../../../theme/tokens';

import { CutPanel } from './CutPanel';
import { FadePanel, SpeedPanel, SwitchPanel, VolumePanel } from './effectPanels';
import { JoinPanel } from './JoinPanel';
import { PanelHint } from './PanelHint';
import { RangeSteppers } from './RangeSteppers';

type Props = {
  tool: EditTool;
  session: EditSession;
  preview: PreviewPlayer;
  handles: HandlePair | null;
  cutIndex: number;
  onSelectCut: (cutIndex: number) => void;
};

export function ToolPanel({ tool, ...panelProps }: Props) {
  const { t } = useTranslation('editor');
  const { session, handles } = panelProps;
  const isInvalid = session.issues.some((issue) => issue.tool === tool);

  function renderControls() {
    switch (tool) {
      case 'trim':
        return (
          <>
            {handles && <RangeSteppers handles={handles} isInvalid={isInvalid} />}
            {session.issues.length === 0 && <PanelHint text={t('trim.hint')} />}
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
    <View style={[styles.panel, session.issues.length === 0 && styles.fullHeightPanel]}>
      {renderControls()}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 2,
    paddingBottom: 10,
    justifyContent: 'center',
    gap: 8,
  },
  // Keeps the timeline still when the tool changes. A validation message takes the spare height.
  fullHeightPanel: { minHeight: 116 },
});
