export type AppendHandle = {
  appendBytes: (bytes: Uint8Array) => void;
  closeFile: () => void;
};

/**
 * The app's document directory. Every `path` is relative to it. Functions that create a file also
 * create its parent directories, and replace an existing file.
 */
export type FileStore = {
  /** The URI for players, images, the share sheet and native modules. */
  getUri: (path: string) => string;
  /** Returns null when the file does not exist. */
  getFileSize: (path: string) => number | null;
  /** Includes subdirectories. Returns 0 when the directory does not exist. */
  getDirectorySize: (path: string) => number;
  /** Returns the names of the entries, or none when the directory does not exist. */
  listDirectory: (path: string) => string[];
  createDirectory: (path: string) => void;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Returns fewer bytes for a shorter file. */
  readFirstBytes: (path: string, byteCount: number) => Uint8Array;
  writeBytes: (path: string, bytes: Uint8Array) => void;
  /** Keeps the content of an existing file. */
  openForAppend: (path: string) => AppendHandle;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  copyFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Moves a file from outside the document directory, such as a camera recording. */
  moveExternalFile: (sourceUri: string, destinationPath: string) => Promise<void>;
  /** Copies a file from outside the document directory, such as a picked document. */
  copyExternalFile: (sourceUri: string, destinationPath: string) => Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath: (path: string) => void;
  getFreeBytes: () => number;
};
