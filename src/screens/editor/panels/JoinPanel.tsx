import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/dialogs/useDialogs';
import { IconButton } from '../../../components/IconButton';
import { ICONS, type IconSymbol } from '../../../components/icons';
import type { EditSession } from '../../../editing/useEditSession';
import { formatDuration } from '../../../i18n/formatDuration';
import { createStylesHook } from '../../../theme/useColors';

import { ClipPicker } from './ClipPicker';
import { PanelHint } from './PanelHint';

const UP_ICON: IconSymbol = { ios: 'chevron.up', android: 'keyboard_arrow_up' };

export function JoinPanel({ session }: { session: EditSession }) {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const dialogs = useDialogs();
  const { recipe, sourceClips, isLoadingClips, commitChanges } = session;
  const { joinClipIds } = recipe;
  const hasMixedTypes = sourceClips.some((clip) => clip.type !== sourceClips[0].type);

  async function addClips(): Promise<void> {
    const pickedIds = await dialogs.showDialog<string[]>((closeDialog) => (
      <ClipPicker excludedIds={[sourceClips[0].id, ...joinClipIds]} onClose={closeDialog} />
    ));
    if (pickedIds) commitChanges({ joinClipIds: [...joinClipIds, ...pickedIds] });
  }

  function swapWithNext(index: number): void {
    const [clipId, nextClipId, ...laterIds] = joinClipIds.slice(index);
    commitChanges({
      joinClipIds: [...joinClipIds.slice(0, index), nextClipId, clipId, ...laterIds],
    });
  }

  function renderRow(clipId: string, index: number) {
    const clip = sourceClips.find((candidate) => candidate.id === clipId);
    if (!clip && isLoadingClips) return null;
    const title = clip?.title ?? t('join.missingClip');
    return (
      <View key={clipId} style={styles.row}>
        <View style={styles.texts}>
          <AppText
            variant="pill"
            color={clip ? 'primaryLabelColor' : 'destructiveLabelColor'}
            numberOfLines={1}
          >
            {title}
          </AppText>
          {clip && (
            <AppText variant="caption" color="secondaryLabelColor">
              {`${t(`common:modes.${clip.type}`)} · ${formatDuration(clip.durationMs)}`}
            </AppText>
          )}
        </View>
        {joinClipIds.length > 1 && (
          <>
            <IconButton
              label={t('join.moveUp', { title })}
              icon={UP_ICON}
              size={20}
              disabled={index === 0}
              onPress={() => swapWithNext(index - 1)}
            />
            <IconButton
              label={t('join.moveDown', { title })}
              icon={ICONS.chevronDown}
              size={20}
              disabled={index === joinClipIds.length - 1}
              onPress={() => swapWithNext(index)}
            />
          </>
        )}
        <IconButton
          label={t('join.remove', { title })}
          icon={ICONS.close}
          size={18}
          color="secondaryLabelColor"
          onPress={() => commitChanges({ joinClipIds: joinClipIds.filter((id) => id !== clipId) })}
        />
      </View>
    );
  }

  return (
    <>
      {joinClipIds.length > 0 && <View style={styles.list}>{joinClipIds.map(renderRow)}</View>}
      {hasMixedTypes && <Banner message={t('join.convertsToAudio')} />}
      <Button
        isCompact
        variant="tinted"
        icon={ICONS.add}
        label={t('join.add')}
        onPress={() => void addClips()}
        style={styles.addButton}
      />
      {joinClipIds.length === 0 && <PanelHint text={t('join.hint')} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { borderRadius: 14, paddingVertical: 2, backgroundColor: colors.timelineSurface },
  row: { paddingLeft: 14, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingVertical: 6 },
  addButton: { alignSelf: 'center' },
}));
