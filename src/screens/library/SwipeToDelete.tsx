import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import { playHaptic } from '../../components/playHaptic';
import { createStylesHook } from '../../theme/useColors';

const ACTION_WIDTH = 96;

type Props = {
  /** The list recycles this component for other items. */
  itemId: string;
  isEnabled: boolean;
  /** Called when a swipe opens the row, which closes again when the promise resolves. */
  onDelete: () => Promise<unknown>;
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
};

export function SwipeToDelete({ itemId, isEnabled, onDelete, onSwipingChange, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  async function requestDeletion(): Promise<void> {
    playHaptic('light');
    await onDelete();
    onSwipingChange(false);
    swipeableRef.current?.close();
  }

  function renderAction() {
    return (
      <View aria-hidden style={styles.action}>
        <Icon symbol={ICONS.delete} color="inverseLabelColor" />
        <AppText variant="toolLabel" color="inverseLabelColor">
          {t('delete')}
        </AppText>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.75}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableWillOpen={requestDeletion}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.destructiveSolidFill,
  },
}));
