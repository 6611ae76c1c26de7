import { useState } from 'react';
import { View } from 'react-native';

import type { RemoteCommand, RemoteTrigger } from '../../src/commands/remote/RemoteRequest';
import type { WatchCommand } from '../../src/commands/watch/watchMessages';
import { AppText } from '../../src/components/AppText';
import { Pill } from '../../src/components/Pill';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import type { Runtime } from '../../src/startRuntime';
import { createStylesHook } from '../../src/theme/useColors';
import type { DevServices } from '../createDevServices';

import { LockScreenPreview } from './LockScreenPreview';

const TRIGGERS: { value: RemoteTrigger; label: string }[] = [
  { value: 'voice', label: 'Voice' },
  { value: 'shortcut', label: 'Shortcut' },
  { value: 'lockScreen', label: 'Lock' },
  { value: 'watch', label: 'Watch' },
];

const COMMANDS: { command: RemoteCommand; label: string; watchCommand?: WatchCommand }[] = [
  { command: 'start', label: 'Start', watchCommand: 'startCapture' },
  { command: 'save', label: 'Save', watchCommand: 'saveClip' },
  { command: 'marker', label: 'Marker' },
  { command: 'stop', label: 'Stop', watchCommand: 'stopCapture' },
];

type Props = { runtime: Runtime; services: DevServices };

/** Stands in for what surrounds the app on a phone: its hands-free triggers and its calls. */
export function HandsFreePanel({ runtime, services }: Props) {
  const styles = useStyles();
  const { microphone, remoteRequestSource, recordingIndicator } = services;
  const [selectedTrigger, setSelectedTrigger] = useState<RemoteTrigger>('voice');
  const [replyMessage, setReplyMessage] = useState('none yet');

  async function sendCommand(command: RemoteCommand, trigger: RemoteTrigger): Promise<void> {
    // A voice assistant takes the microphone until it has answered.
    const takesMicrophone = trigger === 'voice' && runtime.recording.recorder.isCapturing();
    if (takesMicrophone) microphone.emitInterruption('otherApp');
    const reply = await remoteRequestSource.sendCommand(command, trigger);
    if (takesMicrophone) microphone.emitInterruptionEnd();
    setReplyMessage(reply?.message ?? 'ignored');
  }

  async function sendWatchCommand(command: WatchCommand): Promise<void> {
    const { outcome, message } = await services.watchTransport.sendCommand(command);
    setReplyMessage(message || outcome);
  }

  function renderCommand({ command, label, watchCommand }: (typeof COMMANDS)[number]) {
    const onPress =
      selectedTrigger === 'watch'
        ? watchCommand && (() => sendWatchCommand(watchCommand))
        : () => sendCommand(command, selectedTrigger);
    return onPress && <Pill key={command} label={label} onPress={onPress} />;
  }

  return (
    <View role="complementary" aria-label="Hands-free controls" style={styles.panel}>
      <AppText variant="headline">Hands-free</AppText>
      <SegmentedControl
        label="Trigger"
        segments={TRIGGERS}
        selectedValue={selectedTrigger}
        onSelect={setSelectedTrigger}
      />
      <View style={styles.row}>{COMMANDS.map(renderCommand)}</View>
      <AppText role="status" variant="secondary" color="secondaryLabelColor">
        Reply: {replyMessage}
      </AppText>

      <AppText variant="headline">Interruption</AppText>
      <View style={styles.row}>
        <Pill label="Phone call" onPress={() => microphone.emitInterruption('call')} />
        <Pill label="Other app" onPress={() => microphone.emitInterruption('otherApp')} />
        <Pill label="End" onPress={() => microphone.emitInterruptionEnd()} />
      </View>

      <AppText variant="headline">Lock screen</AppText>
      <LockScreenPreview
        store={recordingIndicator.store}
        onCommand={(command) => sendCommand(command, 'lockScreen')}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    width: 350,
    padding: 16,
    borderRadius: 20,
    gap: 12,
    backgroundColor: colors.modalSurface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
