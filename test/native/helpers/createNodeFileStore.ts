import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '../../../src/storage/FileStore';

type NodeFileStore = FileStore & {
  getAbsolutePath: (path: string) => string;
  /** Files only, sorted. */
  listAllPaths: () => string[];
};

export function createNodeFileStore(rootDirectory: string): NodeFileStore {
  const getAbsolutePath = (path: string) => join(rootDirectory, path);

  function prepareDestination(path: string): string {
    fs.mkdirSync(dirname(getAbsolutePath(path)), { recursive: true });
    return getAbsolutePath(path);
  }

  function listDirectory(path: string): string[] {
    return fs.existsSync(getAbsolutePath(path)) ? fs.readdirSync(getAbsolutePath(path)) : [];
  }

  function getDirectorySize(path: string): number {
    return listDirectory(path).reduce((totalBytes, name) => {
      const stats = fs.statSync(getAbsolutePath(join(path, name)));
      return totalBytes + (stats.isDirectory() ? getDirectorySize(join(path, name)) : stats.size);
    }, 0);
  }

  return {
    getUri: (path) => pathToFileURL(getAbsolutePath(path)).href,
    getFileSize: (path) =>
      fs.statSync(getAbsolutePath(path), { throwIfNoEntry: false })?.size ?? null,
    getDirectorySize,
    listDirectory,
    createDirectory: (path) => void fs.mkdirSync(getAbsolutePath(path), { recursive: true }),
    readBytes: async (path) => new Uint8Array(await fs.promises.readFile(getAbsolutePath(path))),
    readFirstBytes: (path, byteCount) =>
      new Uint8Array(fs.readFileSync(getAbsolutePath(path)).subarray(0, byteCount)),
    writeBytes: (path, bytes) => fs.writeFileSync(prepareDestination(path), bytes),
    openForAppend: (path) => {
      const descriptor = fs.openSync(prepareDestination(path), 'a');
      return {
        appendBytes: (bytes) => fs.appendFileSync(descriptor, bytes),
        closeFile: () => fs.closeSync(descriptor),
      };
    },
    moveFile: (source, destination) =>
      fs.promises.rename(getAbsolutePath(source), prepareDestination(destination)),
    copyFile: (source, destination) =>
      fs.promises.copyFile(getAbsolutePath(source), prepareDestination(destination)),
    moveExternalFile: (sourceUri, destination) =>
      fs.promises.rename(fileURLToPath(sourceUri), prepareDestination(destination)),
    copyExternalFile: (sourceUri, destination) =>
      fs.promises.copyFile(fileURLToPath(sourceUri), prepareDestination(destination)),
    deletePath: (path) => fs.rmSync(getAbsolutePath(path), { recursive: true, force: true }),
    getFreeBytes: () => {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    getAbsolutePath,
    listAllPaths: () =>
      fs
        .readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
        .filter((path) => fs.statSync(getAbsolutePath(path)).isFile())
        .sort(),
  };
}
