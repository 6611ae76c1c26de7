import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, useColors } from '../../theme/useColors';

import type { ClipAction } from './useClipActions';

type Props = { actions: ClipAction[] };

export function ClipToolbar({ actions }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {actions.map(({ label, icon, runAction, isDisabled, isBusy, isLocked, isDestructive }) => (
        <Touchable
          key={label}
          haptic="light"
          aria-label={isLocked ? t('premiumLabel', { label }) : label}
          aria-busy={isBusy}
          disabled={isDisabled || isBusy}
          onPress={runAction}
          style={styles.action}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.tintColor} style={styles.spinner} />
          ) : (
            <Icon symbol={icon} color={isDestructive ? 'destructiveColor' : 'tintColor'} />
          )}
          <View style={styles.labelRow}>
            <AppText
              variant="toolLabel"
              color={isDestructive ? 'destructiveLabelColor' : 'tintLabelColor'}
            >
              {label}
            </AppText>
            {isLocked && <Icon symbol={ICONS.lock} size={11} color="secondaryLabelColor" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    paddingHorizontal: 8,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.dividerColor,
  },
  action: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 4 },
  spinner: { height: 22 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
