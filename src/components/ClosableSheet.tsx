import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GlassButton } from './GlassButton';
import { ICONS } from './icons';
import { Sheet } from './Sheet';
import { useCloseScreen } from './useCloseScreen';

type Props = { title: string; children: ReactNode };

/** A sheet whose only header action closes it. */
export function ClosableSheet({ title, children }: Props) {
  const { t } = useTranslation();
  const closeSheet = useCloseScreen();
  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      leadingAction={<GlassButton label={t('close')} icon={ICONS.close} onPress={closeSheet} />}
    >
      {children}
    </Sheet>
  );
}
