import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import type { IndicatorStatus } from '../../src/commands/remote/RecordingIndicator';
import type { RemoteCommand } from '../../src/commands/remote/RemoteRequest';
import { AppText } from '../../src/components/AppText';
import { Pill } from '../../src/components/Pill';
import { formatTimer } from '../../src/i18n/formatDuration';
import { createStylesHook } from '../../src/theme/useColors';

type Props = {
  store: StoreApi<{ status: IndicatorStatus | null }>;
  onCommand: (command: RemoteCommand) => void;
};

/** Shows what the Live Activity and the Android notification receive. */
export function LockScreenPreview({ store, onCommand }: Props) {
  const styles = useStyles();
  const { status } = useStore(store);
  if (!status) {
    return (
      <AppText variant="secondary" color="secondaryLabelColor">
        Appears while recording.
      </AppText>
    );
  }
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText variant="rowTitle">{status.title}</AppText>
        <AppText>
          {status.timerStartMs === null ? (
            status.elapsedText
          ) : (
            <Timer startMs={status.timerStartMs} />
          )}
        </AppText>
      </View>
      <AppText variant="caption" color="secondaryLabelColor">
        {status.detail}
      </AppText>
      <View style={styles.buttons}>
        {status.buttons.map(({ command, label }) => (
          <Pill key={command} label={label} onPress={() => onCommand(command)} />
        ))}
      </View>
    </View>
  );
}

function Timer({ startMs }: { startMs: number }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), 250);
    return () => clearInterval(interval);
  }, []);
  return formatTimer(Math.max(nowMs - startMs, 0));
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 12, borderRadius: 14, gap: 6, backgroundColor: colors.groupedSurface },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
