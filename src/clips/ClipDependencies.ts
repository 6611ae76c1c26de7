import type { ClipServices } from './ClipServices';
import type { MediaEngine } from '../media/MediaEngine';
import type { Database } from '../storage/Database';
import type { FileStore } from '../storage/FileStore';

export type ClipDependencies = {
  database: Database;
  services: ClipServices & {
    fileStore: FileStore;
    mediaEngine: MediaEngine;
    createId: () => string;
  };
};
