import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '../../components/closeScreen';
import { GlassButton } from '../../components/GlassButton';
import { ICONS } from '../../components/icons';
import { Sheet } from '../../components/Sheet';

type Props = { trailingActions?: ReactNode; children: ReactNode };

export function closeClipSheet(): void {
  closeScreen('/library');
}

export function ClipSheet({ trailingActions, children }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      onClose={closeClipSheet}
      leadingAction={
        <GlassButton label={t('close')} icon={ICONS.chevronDown} onPress={closeClipSheet} />
      }
      trailingActions={trailingActions}
    >
      {children}
    </Sheet>
  );
}
