import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ICONS } from '../../../components/icons';
import { Pill } from '../../../components/Pill';
import type { HandlePair } from '../../../components/timeline/HandlePair';
import { createCut } from '../../../editing/createCut';
import type { PreviewPlayer } from '../../../editing/preview/PreviewPlayer';
import type { EditSession } from '../../../editing/useEditSession';

import { PanelHint } from './PanelHint';
import { RangeSteppers } from './RangeSteppers';

type Props = {
  session: EditSession;
  preview: PreviewPlayer;
  /** The handles of the cut at `cutIndex`. Null without cuts. */
  handles: HandlePair | null;
  cutIndex: number;
  onSelectCut: (cutIndex: number) => void;
};

export function CutPanel({ session, preview, handles, cutIndex, onSelectCut }: Props) {
  const { t } = useTranslation('editor');
  const { recipe, issues, commitChanges } = session;
  const { cuts } = recipe;
  const isCutInvalid = (index: number) =>
    issues.some((issue) => issue.tool === 'cut' && (issue.index ?? index) === index);

  function addCut(): void {
    commitChanges({ cuts: [...cuts, createCut(recipe, preview.store.getState().positionMs)] });
    onSelectCut(cuts.length);
  }

  if (!handles) {
    return (
      <>
        <Button
          isCompact
          variant="tinted"
          icon={ICONS.add}
          label={t('cut.add')}
          onPress={addCut}
          style={styles.firstCutButton}
        />
        <PanelHint text={t('cut.hint')} />
      </>
    );
  }

  return (
    <>
      <View style={styles.cutRow}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.pills}
        >
          {cuts.map((_cut, index) => (
            <Pill
              key={index}
              label={t('cut.name', { number: index + 1 })}
              icon={isCutInvalid(index) ? ICONS.error : undefined}
              isSelected={index === cutIndex}
              onPress={() => onSelectCut(index)}
            />
          ))}
        </ScrollView>
        <IconButton label={t('cut.add')} icon={ICONS.add} onPress={addCut} />
        <IconButton
          label={t('cut.remove', { number: cutIndex + 1 })}
          icon={ICONS.delete}
          color="destructiveColor"
          onPress={() => commitChanges({ cuts: cuts.filter((_cut, index) => index !== cutIndex) })}
        />
      </View>
      <RangeSteppers handles={handles} isInvalid={isCutInvalid(cutIndex)} />
    </>
  );
}

const styles = StyleSheet.create({
  firstCutButton: { alignSelf: 'center' },
  cutRow: { flexDirection: 'row', alignItems: 'center' },
  pills: { paddingVertical: 4, gap: 8 },
});
