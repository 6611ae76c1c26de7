import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { useIosAnnouncement } from '../../components/useIosAnnouncement';
import { SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook, useColors } from '../../theme/useColors';

type Props = {
  label: string;
  /** A spinner replaces the bar at zero, where a job of one step stays until its end. */
  fraction?: number;
  onCancel: () => void;
};

/** The progress of a transcription or of an assistant task. */
export function JobCard({ label, fraction = 0, onCancel }: Props) {
  const { t } = useTranslation(['common', 'transcript']);
  const colors = useColors();
  const styles = useStyles();
  useIosAnnouncement(label);
  return (
    <View style={styles.card}>
      {fraction === 0 && (
        <ActivityIndicator aria-hidden color={colors.secondaryLabelColor} style={styles.spinner} />
      )}
      <View style={styles.status}>
        <View style={styles.labels}>
          <AppText aria-live="polite" variant="callout" style={styles.label}>
            {label}
          </AppText>
          {fraction > 0 && (
            <AppText
              aria-hidden
              variant="callout"
              color="secondaryLabelColor"
              style={styles.percent}
            >
              {t('transcript:percent', { percent: Math.round(fraction * 100) })}
            </AppText>
          )}
        </View>
        {fraction > 0 && <ProgressBar label={label} fraction={fraction} />}
      </View>
      <Button label={t('cancel')} variant="plain" isCompact onPress={onCancel} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 64,
    paddingLeft: SCREEN_PADDING,
    paddingVertical: 10,
    borderRadius: 14,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.timelineSurface,
  },
  spinner: { marginRight: 10 },
  status: { flex: 1, gap: 8 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  label: { flexShrink: 1, fontWeight: '500' },
  percent: { fontVariant: ['tabular-nums'] },
}));
