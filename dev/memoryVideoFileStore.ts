import type { VideoFileStore } from '@/services/videoFileStore';

const DEFAULT_FREE_BYTES = 10_000_000_000;

export type FileContent = Uint8Array<ArrayBuffer>;

/** A file store that a stand-in video source can write to. */
export interface WritableVideoFileStore extends VideoFileStore {
  getContent: (fileName: string) => FileContent | undefined;
  writeFile: (fileName: string, content: FileContent) => void;
  setFreeBytes: (freeBytes: number) => void;
}

interface MemoryFileStoreOptions {
  files?: Map<string, FileContent>;
  /** `content` is undefined when the file was deleted. */
  onChange?: (fileName: string, content: FileContent | undefined) => void;
}

export function createMemoryVideoFileStore({
  files = new Map<string, FileContent>(),
  onChange,
}: MemoryFileStoreOptions = {}): WritableVideoFileStore {
  let freeBytes = DEFAULT_FREE_BYTES;

  function readFile(fileName: string): FileContent {
    const content = files.get(fileName);
    if (!content) throw new Error(`File "${fileName}" does not exist`);
    return content;
  }

  function writeFile(fileName: string, content: FileContent): void {
    files.set(fileName, content);
    onChange?.(fileName, content);
  }

  function deleteFile(fileName: string): void {
    if (files.delete(fileName)) onChange?.(fileName, undefined);
  }

  return {
    listFileNames: () => [...files.keys()],
    getFileSize: (fileName) => files.get(fileName)?.length ?? null,
    readBytes: (fileName) => Promise.resolve(fileName).then(readFile),
    renameFile(fileName, newFileName) {
      writeFile(newFileName, readFile(fileName));
      deleteFile(fileName);
    },
    deleteFile,
    getUri: (fileName) => `file:///cache/videos/${fileName}`,
    getFreeBytes: () => freeBytes,
    getContent: (fileName) => files.get(fileName),
    writeFile,
    setFreeBytes(value) {
      freeBytes = value;
    },
  };
}

export function appendToFile(fileStore: WritableVideoFileStore, fileName: string, chunk: Uint8Array): number {
  const previousContent = fileStore.getContent(fileName) ?? new Uint8Array();
  const content = new Uint8Array(previousContent.length + chunk.length);
  content.set(previousContent);
  content.set(chunk, previousContent.length);
  fileStore.writeFile(fileName, content);
  return content.length;
}
