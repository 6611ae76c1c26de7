import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClipCount, useClipList } from '../../clips/clipQueries';
import { GlassButton } from '../../components/GlassButton';
import { ICONS } from '../../components/icons';
import { LoadingState } from '../../components/LoadingState';
import { TabScreen } from '../../components/TabScreen';
import { useImportPicker } from '../import/useImportPicker';

import { ClipList } from './ClipList';
import { FilterChips } from './FilterChips';
import { ImportBanner } from './ImportBanner';
import { EmptyLibrary, LoadFailure, NoResults } from './LibraryPlaceholders';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { useChipFilter } from './useChipFilter';
import { useClipSelection } from './useClipSelection';

export function LibraryScreen() {
  const { t } = useTranslation(['library', 'common']);
  const [query, setQuery] = useState('');
  const [chipFilter, setChipFilter] = useChipFilter();
  const filter = { ...chipFilter, query: query.trim() };
  const clipList = useClipList(filter);
  const clipCount = useClipCount();
  const selection = useClipSelection(clipList.data);
  const openImportPicker = useImportPicker(showAllClips);
  const hasClips = Boolean(clipCount.data);

  function showAllClips(): void {
    setQuery('');
    setChipFilter({});
  }

  function getTitle(): string {
    if (!selection.isActive) return t('title');
    const count = selection.clips.length;
    return count === 0 ? t('selection.emptyTitle') : t('selection.title', { count });
  }

  function renderActions() {
    if (selection.isActive)
      return <GlassButton label={t('common:done')} onPress={selection.endSelection} />;
    if (!hasClips) return null;
    return (
      <>
        <GlassButton label={t('importFiles')} icon={ICONS.add} onPress={openImportPicker} />
        <GlassButton
          label={t('selection.select')}
          disabled={!clipList.data?.length}
          onPress={selection.startSelection}
        />
      </>
    );
  }

  function renderContent() {
    if (clipList.isError || clipCount.isError) {
      return <LoadFailure onRetry={() => Promise.all([clipList.refetch(), clipCount.refetch()])} />;
    }
    if (clipList.isPending || clipCount.isPending) return <LoadingState />;
    if (!hasClips) return <EmptyLibrary onImport={openImportPicker} />;
    if (clipList.data.length === 0) {
      return <NoResults filter={filter} onClearFilters={() => setChipFilter({})} />;
    }
    return (
      <ClipList
        items={clipList.data}
        filter={filter}
        selection={selection}
        hasMoreItems={clipList.hasNextPage}
        onEndReached={() => clipList.fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  return (
    <TabScreen title={getTitle()} actions={renderActions()}>
      {hasClips && (
        <>
          <SearchField query={query} onChange={setQuery} />
          <FilterChips filter={chipFilter} onChange={setChipFilter} />
        </>
      )}
      <ImportBanner />
      {renderContent()}
      {selection.isActive && (
        <SelectionBar selectedClips={selection.clips} onDeleted={selection.endSelection} />
      )}
    </TabScreen>
  );
}
