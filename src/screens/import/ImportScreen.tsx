import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAXIMUM_IMPORT_HOURS } from '../../clips/importing/importFile';
import { countImportItems } from '../../clips/importing/ImportItem';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GlassButton } from '../../components/GlassButton';
import { ICONS } from '../../components/icons';
import { Sheet } from '../../components/Sheet';
import { useRuntime } from '../../RuntimeContext';
import { SCREEN_PADDING } from '../../theme/tokens';

import { ImportRow } from './ImportRow';
import { ImportSummary } from './ImportSummary';
import { useImportPicker } from './useImportPicker';

function closeImport(): void {
  router.dismissTo('/library');
}

export function ImportScreen() {
  const { t } = useTranslation(['library', 'common']);
  const { importer } = useRuntime().clips;
  const items = useStore(importer.store, (state) => state.items);
  const openImportPicker = useImportPicker();
  const counts = countImportItems(items);

  useEffect(() => importer.clearResults, [importer]);

  return (
    <Sheet
      title={t('import.title')}
      leadingAction={
        <GlassButton label={t('common:close')} icon={ICONS.chevronDown} onPress={closeImport} />
      }
      onClose={closeImport}
    >
      {items.length === 0 ? (
        <EmptyState
          icon={ICONS.save}
          title={t('import.introTitle')}
          message={t('import.introMessage', { maximumHours: MAXIMUM_IMPORT_HOURS })}
        >
          <Button label={t('import.chooseFiles')} onPress={openImportPicker} />
        </EmptyState>
      ) : (
        <>
          <FlashList
            tabIndex={0}
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <ImportRow item={item} />}
            ListHeaderComponent={<ImportSummary counts={counts} />}
          />
          <View style={styles.footer}>
            {counts.pendingCount > 0 ? (
              <Button
                variant="neutral"
                label={t('import.stop')}
                onPress={importer.cancelImport}
                style={styles.button}
              />
            ) : (
              <>
                <Button
                  variant="tinted"
                  label={t('import.importMore')}
                  onPress={openImportPicker}
                  style={styles.button}
                />
                <Button label={t('common:done')} onPress={closeImport} style={styles.button} />
              </>
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
  },
  button: { flexGrow: 1, minWidth: '40%' },
});
