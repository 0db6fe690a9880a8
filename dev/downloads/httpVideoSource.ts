import { VIDEO_ASSETS } from '@/catalogue/videoAssets';
import { getPartialFileName, HttpStatusError, type VideoSource } from '@/services/videoSource';

import { appendToFile, type WritableVideoFileStore } from '../memoryVideoFileStore';
import type { DownloadFault } from './downloadFaults';

const HTTP_PARTIAL_CONTENT = 206;
const HTTP_NOT_FOUND = 404;
const SLOW_CHUNK_BYTES = 8_000;
const SLOW_CHUNK_DELAY_MS = 400;

interface HttpVideoSourceOptions {
  baseUrl: string;
  fileStore: WritableVideoFileStore;
  hasFault: (fault: DownloadFault) => boolean;
}

/** Streams real files over HTTP into `fileStore`, and resumes a partial file with a Range request. */
export function createHttpVideoSource({ baseUrl, fileStore, hasFault }: HttpVideoSourceOptions): VideoSource {
  async function deliverChunk(chunk: Uint8Array, writeBytes: (bytes: Uint8Array) => void): Promise<void> {
    let remainingBytes = hasFault('corrupt') ? chunk.map((byte) => byte ^ 1) : chunk;
    while (hasFault('slow') && remainingBytes.length > 0) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_CHUNK_DELAY_MS));
      writeBytes(remainingBytes.subarray(0, SLOW_CHUNK_BYTES));
      remainingBytes = remainingBytes.subarray(SLOW_CHUNK_BYTES);
    }
    writeBytes(remainingBytes);
  }

  return {
    assets: VIDEO_ASSETS,
    async fetch(remotePath, onProgress, signal) {
      if (hasFault('notFound')) throw new HttpStatusError(remotePath, HTTP_NOT_FOUND);
      const partialFileName = getPartialFileName(remotePath);
      const startByte = fileStore.getFileSize(partialFileName) ?? 0;
      const response = await fetch(`${baseUrl}/${remotePath}`, {
        headers: startByte > 0 ? { Range: `bytes=${startByte}-` } : {},
        cache: 'no-store',
        signal,
      });
      if (!response.ok || !response.body) throw new HttpStatusError(remotePath, response.status);
      if (response.status !== HTTP_PARTIAL_CONTENT) fileStore.deleteFile(partialFileName);

      const reader = response.body.getReader();
      for (let result = await reader.read(); !result.done; result = await reader.read()) {
        await deliverChunk(result.value, (bytes) => {
          signal.throwIfAborted();
          onProgress(appendToFile(fileStore, partialFileName, bytes));
        });
      }
    },
    discardPartial: (remotePath) => fileStore.deleteFile(getPartialFileName(remotePath)),
  };
}
