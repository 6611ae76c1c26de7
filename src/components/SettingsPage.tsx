import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { GlassButton } from './GlassButton';
import { ICONS } from './icons';
import { TabBarInsetContext } from './TabBarInsetContext';
import { TabScreen } from './TabScreen';
import { useCloseScreen } from './useCloseScreen';

type Props = { title: string; children: ReactNode };

/** A scrolling page of `ListSection`s, pushed from Settings. */
export function SettingsPage({ title, children }: Props) {
  const { t } = useTranslation();
  const paddingBottom = use(TabBarInsetContext);
  const closePage = useCloseScreen('/settings');
  const backButton = <GlassButton label={t('back')} icon={ICONS.back} onPress={closePage} />;
  return (
    <TabScreen title={title} leadingAction={backButton} isGrouped>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ paddingTop: 8, paddingBottom }}
      >
        {children}
      </ScrollView>
    </TabScreen>
  );
}
