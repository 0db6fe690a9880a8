export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
  /** Deletes the app's temporary copy. The user's file stays. */
  deleteCopy: () => void;
}

export interface BackupFileTransfer {
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Deletes the app's copy of what `shareFile` shared, which stays because the receiving app may read it late. */
  deleteSharedFiles: () => void;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
