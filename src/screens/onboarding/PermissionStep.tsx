import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import { PromptLayout } from '../../components/PromptLayout';
import { usePermissionStatus } from '../../permissions/usePermissionStatus';
import { useRuntime } from '../../RuntimeContext';
import { createStylesHook } from '../../theme/useColors';

const PERMISSION_ICONS = {
  microphone: ICONS.microphone,
  camera: ICONS.video,
  speech: ICONS.transcript,
};

type Props = { name: keyof typeof PERMISSION_ICONS; indicator: ReactNode; onContinue: () => void };

export function PermissionStep({ name, indicator, onContinue }: Props) {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  const { permissions } = useRuntime();
  const status = usePermissionStatus(name);

  /** Stays on the step after a denial, to explain it. */
  async function requestAndContinue(): Promise<void> {
    if (await permissions.ensurePermission(name)) onContinue();
  }

  return (
    <PromptLayout
      illustration={
        <View style={styles.halo}>
          <Icon symbol={PERMISSION_ICONS[name]} size={56} />
        </View>
      }
      title={t(`${name}.title`)}
      subtitle={t(`${name}.reason`)}
      footer={
        <>
          {indicator}
          <Button
            label={t('continue')}
            onPress={status === 'undetermined' ? requestAndContinue : onContinue}
          />
          {status === 'undetermined' && (
            <Button variant="plain" isCompact label={t('skip')} onPress={onContinue} />
          )}
        </>
      }
    >
      {status === 'denied' && (
        <Banner
          tone="warning"
          message={t(`${name}.denied`)}
          actions={[{ label: t('common:openSettings'), onPress: permissions.openSystemSettings }]}
        />
      )}
      {status === 'granted' && <Banner icon={ICONS.checkCircle} message={t(`${name}.granted`)} />}
    </PromptLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  halo: {
    width: 120,
    height: 120,
    marginBottom: 10,
    borderRadius: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tintFill,
  },
}));
