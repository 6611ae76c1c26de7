import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ICONS } from '../../components/icons';
import { createStylesHook } from '../../theme/useColors';

type Props = { title: string; message: string; actionLabel: string; onAction: () => void };

/** Needs no provider, so it also renders when the runtime or the navigator has failed. */
export function FailureScreen({ title, message, actionLabel, onAction }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState icon={ICONS.warning} title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} style={styles.button} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenSurface },
  button: { minWidth: 160 },
}));
