import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SuggestedTitle } from '../../../assistant/startAssistant';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { reportWriteFailure } from '../../../components/toast/showToast';
import { useRuntime } from '../../../RuntimeContext';

import { ResultCard } from './ResultCard';

type Props = SuggestedTitle & { clipId: string };

export function SuggestedTitleCard({ clipId, title, source }: Props) {
  const { t } = useTranslation('assistant');
  const { assistant } = useRuntime();
  return (
    <ResultCard task="title" source={source}>
      <AppText variant="headline">{title}</AppText>
      <View style={styles.buttons}>
        <Button
          label={t('acceptTitle')}
          isCompact
          onPress={() => void reportWriteFailure(assistant.acceptTitle(clipId))}
        />
        <Button
          label={t('dismissTitle')}
          variant="plain"
          isCompact
          onPress={() => assistant.dismissTitle(clipId)}
        />
      </View>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
