import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActionItem, AssistantSource } from '../../../clips/Clip';
import { AppText } from '../../../components/AppText';
import { Checkmark } from '../../../components/Checkmark';
import { reportWriteFailure } from '../../../components/toast/showToast';
import { Touchable } from '../../../components/Touchable';
import { useRuntime } from '../../../RuntimeContext';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';

import { ResultCard } from './ResultCard';

type Props = { items: ActionItem[]; source: AssistantSource };

export function ActionItemsCard({ items, source }: Props) {
  const { t } = useTranslation('assistant');
  const { clips } = useRuntime();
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
              <Checkmark state={done} />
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

const styles = StyleSheet.create({
  // The touch target of the last row already pads the card.
  items: { marginBottom: -8 },
  item: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
});
