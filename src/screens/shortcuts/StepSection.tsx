import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListSection } from '../../components/ListSection';
import { SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

export type StepTopic =
  | 'actionButton'
  | 'liveActivity'
  | 'shortcutsApp'
  | 'appleWatch'
  | 'notification'
  | 'tile'
  | 'launcher'
  | 'wearOs';

type Props = { topic: StepTopic };

export function StepSection({ topic }: Props) {
  const { t } = useTranslation('handsFree');
  const styles = useStyles();
  const steps = t(`help.${topic}.steps`, { returnObjects: true });
  return (
    <ListSection title={t(`help.${topic}.title`)} footer={t(`help.${topic}.footer`)}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.row}>
          <View style={styles.number}>
            <AppText variant="sectionTitle" color="tintLabelColor" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </ListSection>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  number: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tintFill,
  },
  text: { flex: 1 },
}));
