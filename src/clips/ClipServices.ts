export type PickedFile = {
  /** Outside the document directory. */
  uri: string;
  name: string;
  /** Null when the document provider does not report a size. */
  sizeBytes: number | null;
};

export type FilePicker = {
  /** Resolves with an empty list when the user cancels. */
  pickMediaFiles: () => Promise<PickedFile[]>;
  /** Removes any copy that the system made for the pick. The user's own file is never touched. */
  releaseFile: (file: PickedFile) => void;
};

export type FileType = {
  mimeType: string;
  /** The Uniform Type Identifier, for iOS. */
  uti: string;
};

export type ShareSheet = {
  shareFile: (uri: string, fileType: FileType) => Promise<void>;
};

export type ClipServices = { filePicker: FilePicker; shareSheet: ShareSheet };
