import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PREMIUM_FEATURES, type PremiumFeature } from '../../billing/getTierLimits';
import type { PurchaseOutcome } from '../../billing/startPurchases';
import { AppMark } from '../../components/AppMark';
import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { GlassButton } from '../../components/GlassButton';
import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import { PromptLayout } from '../../components/PromptLayout';
import { Sheet } from '../../components/Sheet';
import { useCloseScreen } from '../../components/useCloseScreen';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useRuntime } from '../../RuntimeContext';
import { createStylesHook } from '../../theme/useColors';

import { PurchaseControls } from './PurchaseControls';

const FEATURE_ICONS = {
  longClips: { icon: ICONS.rewind, iconColor: 'tintColor' },
  video: { icon: ICONS.video, iconColor: 'recordingColor' },
  editor: { icon: ICONS.edit, iconColor: 'markerColor' },
  assistant: { icon: ICONS.assistant, iconColor: 'videoColor' },
} as const satisfies Record<PremiumFeature, unknown>;

export function PaywallScreen() {
  const { t } = useTranslation(['paywall', 'common']);
  const styles = useStyles();
  const { feature: requestedFeature } = useLocalSearchParams();
  const isPremium = useStore(useRuntime().entitlement.store, (state) => state.premium);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const features = [
    ...PREMIUM_FEATURES.filter((feature) => feature === requestedFeature),
    ...PREMIUM_FEATURES.filter((feature) => feature !== requestedFeature),
  ];
  const closePaywall = useCloseScreen();
  const isShortWindow = useIsShortWindow();
  const successKey = outcome === 'restored' ? 'outcomes.restored' : 'outcomes.purchased';

  const layout = isPremium
    ? {
        illustration: <Icon symbol={ICONS.checkCircle} size={76} color="successColor" />,
        title: t(`${successKey}.title`),
        subtitle: t(`${successKey}.message`),
        footer: <Button label={t('continue')} onPress={closePaywall} />,
      }
    : {
        illustration: !isShortWindow && <AppMark size={76} />,
        title: t('title'),
        subtitle: t('subtitle'),
        footer: <PurchaseControls outcome={outcome} onOutcome={setOutcome} />,
      };

  return (
    <Sheet
      onClose={closePaywall}
      trailingActions={
        <GlassButton label={t('common:close')} icon={ICONS.close} onPress={closePaywall} />
      }
    >
      <PromptLayout {...layout}>
        {features.map((feature) => (
          <FeatureRow
            key={feature}
            {...FEATURE_ICONS[feature]}
            title={t(`features.${feature}.title`)}
            detail={t(`features.${feature}.detail`)}
            style={feature === requestedFeature && styles.requestedFeature}
          />
        ))}
      </PromptLayout>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  requestedFeature: { borderRadius: 16, backgroundColor: colors.timelineSurface },
}));
