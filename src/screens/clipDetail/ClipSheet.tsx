import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GlassButton } from '../../components/GlassButton';
import { ICONS } from '../../components/icons';
import { Sheet } from '../../components/Sheet';
import { useCloseScreen } from '../../components/useCloseScreen';

type Props = { trailingActions?: ReactNode; children: ReactNode };

export function useCloseClipSheet(): () => void {
  return useCloseScreen('/library');
}

export function ClipSheet({ trailingActions, children }: Props) {
  const { t } = useTranslation();
  const closeSheet = useCloseClipSheet();
  return (
    <Sheet
      onClose={closeSheet}
      leadingAction={
        <GlassButton label={t('close')} icon={ICONS.chevronDown} onPress={closeSheet} />
      }
      trailingActions={trailingActions}
    >
      {children}
    </Sheet>
  );
}
