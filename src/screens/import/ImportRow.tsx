import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAXIMUM_IMPORT_HOURS } from '../../clips/importing/importFile';
import type { ImportItem } from '../../clips/importing/ImportItem';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ICONS, type IconSymbol } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { formatBytes } from '../../i18n/formatBytes';
import { formatDuration } from '../../i18n/formatDuration';
import type { ColorName } from '../../theme/colors';
import { SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

const STATUS_ICONS: Record<
  ImportItem['state']['status'],
  { symbol: IconSymbol; color: ColorName }
> = {
  waiting: { symbol: { ios: 'clock', android: 'schedule' }, color: 'secondaryLabelColor' },
  importing: { symbol: ICONS.save, color: 'tintColor' },
  imported: { symbol: ICONS.checkCircle, color: 'successColor' },
  failed: { symbol: ICONS.error, color: 'destructiveColor' },
  cancelled: {
    symbol: { ios: 'minus.circle', android: 'do_not_disturb_on' },
    color: 'secondaryLabelColor',
  },
};

type Props = { item: ImportItem };

export function ImportRow({ item: { fileName, state } }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyles();

  function renderDetail(text: string, color: ColorName = 'secondaryLabelColor') {
    return (
      <AppText variant="secondary" color={color}>
        {text}
      </AppText>
    );
  }

  function renderState() {
    switch (state.status) {
      case 'importing':
        return (
          <View style={styles.progress}>
            <ProgressBar label={t('import.statuses.importing')} fraction={state.fraction} />
          </View>
        );
      case 'imported': {
        const { type, durationMs, sizeBytes } = state.clip;
        return renderDetail(
          [t(`common:modes.${type}`), formatDuration(durationMs), formatBytes(sizeBytes)].join(
            ' · ',
          ),
        );
      }
      case 'failed':
        return (
          <>
            {renderDetail(
              t(`import.failures.${state.failure}.title`, { maximumHours: MAXIMUM_IMPORT_HOURS }),
              'destructiveLabelColor',
            )}
            {renderDetail(t(`import.failures.${state.failure}.message`))}
          </>
        );
      case 'waiting':
      case 'cancelled':
        return renderDetail(t(`import.statuses.${state.status}`));
    }
  }

  return (
    <View accessible style={styles.row}>
      <Icon {...STATUS_ICONS[state.status]} size={26} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {fileName}
        </AppText>
        {renderState()}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    marginHorizontal: SCREEN_PADDING,
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.timelineSurface,
  },
  texts: { flex: 1, gap: 2 },
  progress: { paddingVertical: 6 },
}));
