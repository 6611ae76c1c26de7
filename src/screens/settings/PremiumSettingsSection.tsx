import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { ICONS } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { showToast } from '../../components/toast/showToast';
import { useRuntime } from '../../RuntimeContext';

const OUTCOME_TONES = {
  purchased: 'success',
  restored: 'success',
  nothingToRestore: 'info',
  pending: 'info',
  unreachable: 'error',
  refused: 'error',
  notStored: 'error',
} as const;

export function PremiumSettingsSection() {
  const { t } = useTranslation(['settings', 'paywall']);
  const { entitlement, purchases } = useRuntime();
  const isPremium = useStore(entitlement.store, (state) => state.premium);
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    const outcome = await purchases.restorePurchases();
    setIsRestoring(false);
    if (outcome === 'cancelled') return;
    showToast({
      tone: OUTCOME_TONES[outcome],
      title: t(`paywall:outcomes.${outcome}.title`),
      message: t(`paywall:outcomes.${outcome}.message`),
    });
  }

  return (
    <ListSection title={t('premium.title')}>
      <ListRow
        icon={ICONS.favorite}
        label={t('paywall:title')}
        value={t(isPremium ? 'premium.owned' : 'premium.notOwned')}
        onPress={isPremium ? undefined : () => router.navigate('/paywall')}
      />
      <ListRow
        icon={{ ios: 'arrow.clockwise', android: 'refresh' }}
        label={t('paywall:restore')}
        labelColor="tintLabelColor"
        disabled={isRestoring}
        trailing={isRestoring && <ActivityIndicator aria-label={t('paywall:restoring')} />}
        onPress={restorePurchases}
      />
    </ListSection>
  );
}
