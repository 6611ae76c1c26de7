import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Clip } from '../../clips/Clip';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { GlassButton } from '../../components/GlassButton';
import { ICONS } from '../../components/icons';
import { reportWriteFailure } from '../../components/toast/showToast';
import { useRuntime } from '../../RuntimeContext';
import { useColors } from '../../theme/useColors';

import type { ClipAction } from './useClipActions';

type Props = { clip: Clip; actions: ClipAction[]; onRename: () => void };

export function ClipHeaderActions({ clip, actions, onRename }: Props) {
  const { t } = useTranslation(['clipDetail', 'common']);
  const { clips } = useRuntime();
  const colors = useColors();
  const dialogs = useDialogs();

  async function openMenu(): Promise<void> {
    const renameAction = { label: t('actions.rename'), icon: ICONS.rename, runAction: onRename };
    const availableActions = actions.filter(({ isDisabled, isBusy }) => !isDisabled && !isBusy);
    const selectedAction = await dialogs.chooseAction<ClipAction>({
      title: clip.title,
      actions: [renameAction, ...availableActions].map((action) => ({ ...action, value: action })),
    });
    selectedAction?.runAction();
  }

  return (
    <>
      {actions.some(({ isBusy }) => isBusy) && (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.secondaryLabelColor} />
      )}
      <GlassButton
        label={t(clip.favorite ? 'removeFavorite' : 'addFavorite')}
        icon={clip.favorite ? ICONS.favoriteSolid : ICONS.favorite}
        iconColor={clip.favorite ? 'favoriteColor' : 'tintColor'}
        onPress={() => void reportWriteFailure(clips.setFavorite([clip.id], !clip.favorite))}
      />
      <GlassButton label={t('moreActions')} icon={ICONS.more} onPress={() => void openMenu()} />
    </>
  );
}
