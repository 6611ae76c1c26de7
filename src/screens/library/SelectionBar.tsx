import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Clip } from '../../clips/Clip';
import { AppText } from '../../components/AppText';
import { GlassSurface } from '../../components/GlassSurface';
import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import { TabBarInsetContext } from '../../components/TabBarInsetContext';
import { useTagPicker } from '../../components/tags/useTagPicker';
import { reportWriteFailure } from '../../components/toast/showToast';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../RuntimeContext';

import { useClipDeletion } from './useClipDeletion';

export const SELECTION_BAR_HEIGHT = 56;

type Props = { selectedClips: readonly Clip[]; onDeleted: () => void };

/** The actions of Select mode, floating above the tab bar. */
export function SelectionBar({ selectedClips, onDeleted }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const { clips } = useRuntime();
  const openTagPicker = useTagPicker();
  const deleteIfConfirmed = useClipDeletion();
  const clipIds = selectedClips.map(({ id }) => id);
  const isEmpty = clipIds.length === 0;
  const areAllFavorites = !isEmpty && selectedClips.every((clip) => clip.favorite);

  const actions = [
    {
      label: t('selection.tag'),
      icon: ICONS.tag,
      color: 'tintLabelColor',
      onPress: () => openTagPicker(clipIds),
    },
    {
      label: t(areAllFavorites ? 'selection.unfavorite' : 'selection.favorite'),
      icon: areAllFavorites ? ICONS.favoriteSolid : ICONS.favorite,
      color: 'tintLabelColor',
      onPress: () => reportWriteFailure(clips.setFavorite(clipIds, !areAllFavorites)),
    },
    {
      label: t('common:delete'),
      icon: ICONS.delete,
      color: 'destructiveLabelColor',
      onPress: async () => {
        if (await deleteIfConfirmed(selectedClips)) onDeleted();
      },
    },
  ] as const;

  return (
    <GlassSurface role="toolbar" style={[styles.bar, { bottom: use(TabBarInsetContext) }]}>
      {actions.map(({ label, icon, color, onPress }, index) => (
        <Touchable
          key={index}
          haptic="light"
          disabled={isEmpty}
          onPress={onPress}
          style={styles.action}
        >
          <Icon symbol={icon} color={color} />
          <AppText variant="toolLabel" color={color}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 4,
    height: SELECTION_BAR_HEIGHT,
    borderRadius: SELECTION_BAR_HEIGHT / 2,
    flexDirection: 'row',
  },
  action: { minWidth: 90, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
