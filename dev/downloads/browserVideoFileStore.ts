import { createMemoryVideoFileStore, type FileContent, type WritableVideoFileStore } from '../memoryVideoFileStore';
import { startStandInTiming } from '../standInTiming';

const DATABASE_NAME = 'yururi-videos';
const STORE_NAME = 'files';

interface FileRecord {
  fileName: string;
  content: FileContent;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`IndexedDB "${DATABASE_NAME}" failed`, { cause: request.error }));
  });
}

/** The phone's file API is synchronous, so the files are held in memory and written through to IndexedDB. */
export async function createBrowserVideoFileStore(): Promise<WritableVideoFileStore> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'fileName' });
  const database = await waitForRequest(openRequest);
  const readRequest = database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll() as IDBRequest<FileRecord[]>;
  const records = await waitForRequest(readRequest);
  const blobUrls = new Map<string, string>();

  const fileStore = createMemoryVideoFileStore({
    files: new Map(records.map(({ fileName, content }) => [fileName, content])),
    onChange(fileName, content) {
      const endTiming = startStandInTiming();
      URL.revokeObjectURL(blobUrls.get(fileName) ?? '');
      blobUrls.delete(fileName);
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      if (content) transaction.objectStore(STORE_NAME).put({ fileName, content });
      else transaction.objectStore(STORE_NAME).delete(fileName);
      transaction.commit();
      endTiming();
    },
  });

  return {
    ...fileStore,
    getUri(fileName) {
      const endTiming = startStandInTiming();
      const url =
        blobUrls.get(fileName) ??
        URL.createObjectURL(new Blob([fileStore.getContent(fileName) ?? ''], { type: 'video/mp4' }));
      blobUrls.set(fileName, url);
      endTiming();
      return url;
    },
  };
}
