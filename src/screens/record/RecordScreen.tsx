import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarInsetContext } from '../../components/TabBarInsetContext';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { CONTENT_COLUMN, SCREEN_PADDING } from '../../theme/tokens';
import { SurfaceContext } from '../../theme/useColors';

import { AudioStage } from './AudioStage';
import { CaptureControls } from './CaptureControls';
import { ClipLengthPicker } from './ClipLengthPicker';
import { ModeToggle } from './ModeToggle';
import { RecordNotices } from './RecordNotices';
import { SaveClipButton } from './SaveClipButton';
import { VideoStage } from './VideoStage';

/** Transparent: in video mode, `CameraLayer` shows the preview behind it. */
export function RecordScreen() {
  const isVideo = useRecorderSession().mode === 'video';
  const isFocused = useIsFocused();
  const isCompact = useIsShortWindow();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = use(TabBarInsetContext);

  return (
    <SurfaceContext value={isVideo ? 'video' : 'screen'}>
      {isVideo && isFocused && <StatusBar style="light" />}
      <View style={[styles.screen, { paddingTop, paddingBottom }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.stage}>
          <ModeToggle />
          <RecordNotices />
          {isVideo ? <VideoStage /> : <AudioStage isCompact={isCompact} />}
        </ScrollView>
        <View style={[styles.controls, isCompact && styles.compactControls]}>
          <ClipLengthPicker isSingleRow={isCompact || isVideo} />
          <SaveClipButton isCompact={isCompact} />
          <CaptureControls isCompact={isCompact} />
        </View>
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  stage: { flexGrow: 1, paddingTop: 8 },
  controls: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING, paddingTop: 10, gap: 14 },
  compactControls: { paddingTop: 2, gap: 8 },
});
