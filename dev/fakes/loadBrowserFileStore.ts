import { clear, del, entries, set } from 'idb-keyval';

import { createMemoryFileStore, type MemoryFileStore } from './MemoryFileStore';

/** A `MemoryFileStore` that persists in IndexedDB and gives players blob URLs. */
export async function loadBrowserFileStore(startsEmpty: boolean): Promise<MemoryFileStore> {
  if (startsEmpty) await clear();
  const store = createMemoryFileStore();
  for (const [path, bytes] of await entries<string, Uint8Array>()) store.writeBytes(path, bytes);

  const blobUrls = new Map<string, string>();
  const changedPaths = new Set<string>();

  function persistChangedFiles(): void {
    for (const path of changedPaths) {
      const bytes = store.getBytes(path);
      void (bytes ? set(path, bytes) : del(path));
    }
    changedPaths.clear();
  }

  store.addChangeListener((path) => {
    blobUrls.delete(path);
    if (changedPaths.size === 0) setTimeout(persistChangedFiles);
    changedPaths.add(path);
  });

  return {
    ...store,
    getUri: (path) => {
      if (!blobUrls.has(path)) {
        const bytes = store.getBytes(path);
        if (!bytes) return store.getUri(path);
        blobUrls.set(path, URL.createObjectURL(new Blob([bytes])));
      }
      return blobUrls.get(path)!;
    },
    getPath: (uri) => [...blobUrls].find(([, url]) => url === uri)?.[0] ?? store.getPath(uri),
  };
}
