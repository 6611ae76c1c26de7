import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsAssistantVisible } from '../../assistant/useIsAssistantVisible';
import type { Clip } from '../../clips/Clip';
import { Banner } from '../../components/Banner';
import { GlassButton } from '../../components/GlassButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useKeyboardHeight } from '../../components/useKeyboardHeight';
import { useRuntime } from '../../RuntimeContext';
import { SCREEN_PADDING } from '../../theme/tokens';

import { AssistantTab } from './assistant/AssistantTab';
import { ClipHeaderActions } from './ClipHeaderActions';
import { ClipHeading } from './ClipHeading';
import { ClipSheet } from './ClipSheet';
import { ClipToolbar } from './ClipToolbar';
import { DetailsTab } from './details/DetailsTab';
import { getClipLayout } from './getClipLayout';
import type { ClipTab } from './parseClipParameters';
import { ClipPlayer } from './player/ClipPlayer';
import { TranscriptTab } from './transcript/TranscriptTab';
import { useClipActions } from './useClipActions';
import { useUnloadOnClose } from './useUnloadOnClose';

type Props = { clip: Clip; startMs: number | undefined; initialTab: ClipTab };

export function ClipDetail({ clip, startMs, initialTab }: Props) {
  const { t } = useTranslation(['clipDetail', 'common']);
  const { clips } = useRuntime();
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [isFileMissing] = useState(() => clips.isFileMissing(clip));
  const [requestedTab, setRequestedTab] = useState(initialTab);
  const [isEditingTitle, setIsEditingTitle] = useState(false);
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const actions = useClipActions(clip, isFileMissing);
  useUnloadOnClose(clip.id);

  const tabs: ClipTab[] = useIsAssistantVisible()
    ? ['details', 'transcript', 'assistant']
    : ['details', 'transcript'];
  const tab = tabs.includes(requestedTab) ? requestedTab : 'details';
  const isTypingNotes = isEditingNotes && keyboardHeight > 0;
  const layout = getClipLayout({
    windowWidth,
    windowHeight,
    fontScale,
    clipType: clip.type,
    tab,
    isTypingNotes,
  });

  function selectTab(selectedTab: ClipTab): void {
    // The title's keyboard would cover the tab.
    Keyboard.dismiss();
    setRequestedTab(selectedTab);
  }

  const headerActions = isTypingNotes ? (
    <GlassButton label={t('common:done')} onPress={Keyboard.dismiss} />
  ) : (
    <ClipHeaderActions clip={clip} actions={actions} onRename={() => setIsEditingTitle(true)} />
  );

  return (
    <ClipSheet trailingActions={headerActions}>
      <View style={!layout.isTitleVisible && styles.hidden}>
        <ClipHeading
          clip={clip}
          lineCount={layout.titleLineCount}
          isEditing={isEditingTitle}
          onEditingChange={setIsEditingTitle}
        />
      </View>
      {isFileMissing ? (
        <Banner tone="error" message={t('missingFile')} style={styles.missingFile} />
      ) : (
        <ClipPlayer clip={clip} startMs={startMs} layout={layout} />
      )}
      {!isTypingNotes && (
        <SegmentedControl
          label={t('tabs.label')}
          segments={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={selectTab}
          style={styles.tabs}
        />
      )}
      {/* Stays mounted, so that notes that could not be saved survive a change of tab. */}
      <View style={tab === 'details' ? styles.tabContent : styles.hidden}>
        <DetailsTab
          clip={clip}
          isFileMissing={isFileMissing}
          isTypingNotes={isTypingNotes}
          onNotesEditingChange={setIsEditingNotes}
        />
      </View>
      {tab !== 'details' && (
        <View style={styles.tabContent}>
          {tab === 'transcript' ? <TranscriptTab clip={clip} /> : <AssistantTab clip={clip} />}
        </View>
      )}
      {layout.isToolbarVisible && <ClipToolbar actions={actions} />}
      {isTypingNotes && <View style={{ height: keyboardHeight - insets.bottom }} />}
    </ClipSheet>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  missingFile: { marginHorizontal: SCREEN_PADDING, marginBottom: 8 },
  tabs: { marginHorizontal: SCREEN_PADDING, marginTop: 6 },
  tabContent: { flex: 1 },
});
