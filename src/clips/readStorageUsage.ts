import { BUFFER_DIRECTORY } from '../storage/paths';

import type { ClipType } from './Clip';
import type { ClipDependencies } from './ClipDependencies';

export type StorageUsage = {
  audioBytes: number;
  videoBytes: number;
  bufferBytes: number;
  freeBytes: number;
};

export async function readStorageUsage({
  database,
  services: { fileStore },
}: ClipDependencies): Promise<StorageUsage> {
  const rows = await database.readRows<{ type: ClipType; sizeBytes: number }>(
    'SELECT type, sum(size_bytes) AS sizeBytes FROM clips GROUP BY type',
  );
  const getClipBytes = (type: ClipType) => rows.find((row) => row.type === type)?.sizeBytes ?? 0;
  return {
    audioBytes: getClipBytes('audio'),
    videoBytes: getClipBytes('video'),
    bufferBytes: fileStore.getDirectorySize(BUFFER_DIRECTORY),
    freeBytes: fileStore.getFreeBytes(),
  };
}
