export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface BackupFileTransfer {
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
