import type { MediaEngine } from '../media/MediaEngine';
import type { Database } from '../storage/Database';
import type { FileStore } from '../storage/FileStore';

import type { ClipServices } from './ClipServices';

export type ClipDependencies = {
  database: Database;
  services: ClipServices & {
    fileStore: FileStore;
    mediaEngine: MediaEngine;
    createId: () => string;
  };
};
