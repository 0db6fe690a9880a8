/** One flat directory. Files are addressed by name, because iOS changes the absolute path when the app updates. */
export interface VideoFileStore {
  listFileNames: () => string[];
  /** Returns null when the file does not exist. */
  getFileSize: (fileName: string) => number | null;
  readBytes: (fileName: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Replaces an existing file named `newFileName`. */
  renameFile: (fileName: string, newFileName: string) => void;
  /** Does nothing when the file does not exist. */
  deleteFile: (fileName: string) => void;
  getUri: (fileName: string) => string;
  getFreeBytes: () => number;
}
