import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppMark } from '../../components/AppMark';
import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { ICONS } from '../../components/icons';
import { PromptLayout } from '../../components/PromptLayout';
import { useIsShortWindow } from '../../components/useIsShortWindow';

const POINTS = [
  { name: 'buffer', icon: ICONS.rewind, iconColor: 'tintColor' },
  { name: 'privacy', icon: { ios: 'lock', android: 'lock' }, iconColor: 'successColor' },
  { name: 'permission', icon: { ios: 'person.2', android: 'group' }, iconColor: 'markerColor' },
] as const;

type Props = { indicator: ReactNode; onContinue: () => void };

export function ConsentStep({ indicator, onContinue }: Props) {
  const { t } = useTranslation('onboarding');
  const markSize = useIsShortWindow() ? 56 : 92;
  return (
    <PromptLayout
      illustration={<AppMark size={markSize} />}
      title={t('consent.title')}
      footer={
        <>
          {indicator}
          <Button label={t('consent.action')} onPress={onContinue} />
        </>
      }
    >
      {POINTS.map(({ name, ...iconProps }) => (
        <FeatureRow
          key={name}
          {...iconProps}
          title={t(`consent.${name}.title`)}
          detail={t(`consent.${name}.detail`)}
        />
      ))}
    </PromptLayout>
  );
}
