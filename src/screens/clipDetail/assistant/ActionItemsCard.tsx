import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResultCard } from './ResultCard';
import type { ActionItem, AssistantSource } from '../../../clips/Clip';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ICONS } from '../../../components/icons';
import { reportWriteFailure } from '../../../components/toast/showToast';
import { Touchable } from '../../../components/Touchable';
import { useRuntime } from '../../../RuntimeContext';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useColors';

type Props = { items: ActionItem[]; source: AssistantSource };

export function ActionItemsCard({ items, source }: Props) {
  const { t } = useTranslation('assistant');
  const { clips } = useRuntime();
  const styles = useStyles();
  return (
    <ResultCard task="actionItems" source={source}>
      {items.length === 0 ? (
        <AppText variant="callout">{t('noActionItems')}</AppText>
      ) : (
        <View style={styles.items}>
          {items.map(({ id, text, done }) => (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={done}
              haptic="selection"
              onPress={() => void reportWriteFailure(clips.setActionItemDone(id, !done))}
              style={styles.item}
            >
              <View style={[styles.checkbox, done && styles.checkedCheckbox]}>
                {done && <Icon symbol={ICONS.check} size={14} color="inverseLabelColor" />}
              </View>
              <AppText
                variant="callout"
                color={done ? 'secondaryLabelColor' : 'primaryLabelColor'}
                style={styles.text}
              >
                {text}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </ResultCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The touch target of the last row already pads the card.
  items: { marginBottom: -8 },
  item: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  checkbox: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.secondaryLabelColor,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedCheckbox: { borderColor: colors.tintColor, backgroundColor: colors.tintColor },
  text: { flex: 1 },
}));
