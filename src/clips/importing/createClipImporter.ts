import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { ClipDependencies } from '../ClipDependencies';
import type { PickedFile } from '../ClipServices';
import type { ClipFileAdder } from '../createClipFileAdder';

import { getImportFailure, importFile } from './importFile';
import { isImportPending, type ImportItem, type ImportState } from './ImportItem';

/** Imports one file at a time. It lives outside React, so an import outlasts its screen. */
export function createClipImporter(dependencies: ClipDependencies, adder: ClipFileAdder) {
  const { filePicker, createId } = dependencies.services;
  const store = createStore<{ items: ImportItem[] }>(() => ({ items: [] }));
  const mutex = new Mutex();
  let abortController = new AbortController();
  let isPickerOpen = false;

  function setItemState(itemId: string, state: ImportState): void {
    store.setState(({ items }) => ({
      items: items.map((item) => (item.id === itemId ? { ...item, state } : item)),
    }));
  }

  async function runImport(itemId: string, file: PickedFile, signal: AbortSignal): Promise<void> {
    function onProgress(fraction: number): void {
      if (!signal.aborted) setItemState(itemId, { status: 'importing', fraction });
    }

    try {
      if (signal.aborted) return;
      onProgress(0);
      const clip = await importFile(dependencies, adder, file, { signal, onProgress });
      setItemState(itemId, { status: 'imported', clip });
    } catch (error) {
      if (!signal.aborted)
        setItemState(itemId, { status: 'failed', failure: getImportFailure(error) });
    } finally {
      filePicker.releaseFile(file);
    }
  }

  /** Queues `files`, and resolves when each has a result. Replaces the results of a finished batch. */
  async function importFiles(files: readonly PickedFile[]): Promise<void> {
    const { signal } = abortController;
    const { items } = store.getState();
    const newItems = files.map(({ name }): ImportItem => ({
      id: createId(),
      fileName: name,
      state: { status: 'waiting' },
    }));
    store.setState({ items: items.some(isImportPending) ? [...items, ...newItems] : newItems });
    await Promise.all(
      files.map((file, index) =>
        mutex.runExclusive(() => runImport(newItems[index].id, file, signal)),
      ),
    );
  }

  /** Opens the system picker and queues the selection. Resolves with whether there was one. */
  async function pickFiles(): Promise<boolean> {
    // The picker rejects a second call while it is open, which a double tap would make.
    if (isPickerOpen) return false;
    isPickerOpen = true;
    try {
      const files = await filePicker.pickMediaFiles();
      if (files.length > 0) void importFiles(files);
      return files.length > 0;
    } finally {
      isPickerOpen = false;
    }
  }

  /** Cancels the pending files. Clips that are already imported stay. */
  function cancelImport(): void {
    abortController.abort();
    abortController = new AbortController();
    for (const { id } of store.getState().items.filter(isImportPending))
      setItemState(id, { status: 'cancelled' });
  }

  /** Does nothing while a file is pending. */
  function clearResults(): void {
    if (!store.getState().items.some(isImportPending)) store.setState({ items: [] });
  }

  return { store, pickFiles, importFiles, cancelImport, clearResults };
}
