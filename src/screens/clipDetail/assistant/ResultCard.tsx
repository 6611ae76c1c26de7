import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssistantTask } from '../../../assistant/Assistant';
import type { AssistantSource } from '../../../clips/Clip';
import { AppText } from '../../../components/AppText';
import { SCREEN_PADDING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useColors';

type Props = { task: AssistantTask; source: AssistantSource; children: ReactNode };

export function ResultCard({ task, source, children }: Props) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppText role="heading" aria-level={2} variant="sectionTitle" color="secondaryLabelColor">
        {t(`resultHeading.${source}`, { name: t(`results.${task}`) })}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 14,
    borderRadius: 14,
    gap: 4,
    backgroundColor: colors.timelineSurface,
  },
}));
