import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXERCISES } from '@/catalogue/exercises';
import type { Exercise } from '@/domain/exercise';
import type { VideoAsset } from '@/domain/videoAsset';
import { getPartialFileName, HttpStatusError, type VideoSource } from '@/services/videoSource';

import { appendToFile, type WritableVideoFileStore } from './memoryVideoFileStore';

/** One second of flat colour, served for every video of the catalogue. */
const CLIP = new Uint8Array(readFileSync(join(__dirname, 'fakeClip.mp4')));
const CLIP_SHA256 = createHash('sha256').update(CLIP).digest('hex');
const CHUNK_BYTES = Math.ceil(CLIP.length / 4);

const WRONG_BODIES = {
  corrupt: CLIP.map((byte) => byte ^ 1),
  oversized: new Uint8Array(CLIP.length * 3),
  truncated: CLIP.slice(0, -1),
  empty: new Uint8Array(),
  html: new Uint8Array(Buffer.from('<!doctype html><title>Sign in to this network</title>')),
};

/** `connectionLost` rejects after one chunk. The keys of `WRONG_BODIES` complete with the wrong content. */
export const VIDEO_FAULTS = [
  'notFound',
  'connectionLost',
  'neverAnswers',
  'corrupt',
  'oversized',
  'truncated',
  'empty',
  'html',
] as const;
export type VideoFault = (typeof VIDEO_FAULTS)[number];

export interface FakeResponse {
  fault?: VideoFault;
  /** The delay before each chunk. An intact clip has four. */
  chunkDelayMs?: number;
}

export interface FakeRequest {
  videoId: string;
  /** Above 0 when the request resumed a partial file. */
  startByte: number;
  signal: AbortSignal;
}

export interface FakeVideoSource extends VideoSource {
  readonly requests: readonly FakeRequest[];
  /** Applies to later requests for `videoId`, or for every video when it is omitted. `{}` is an intact clip. */
  setResponse: (response: FakeResponse, videoId?: string) => void;
}

function createFakeAsset({ id, reps }: Exercise): VideoAsset {
  const holdRange = reps === null ? { holdStartMs: 250, holdEndMs: 750 } : {};
  const remotePath = `${id}.${CLIP_SHA256.slice(0, 8)}.mp4`;
  return { id, remotePath, bytes: CLIP.length, sha256: CLIP_SHA256, durationMs: 1000, ...holdRange };
}

export const FAKE_VIDEO_ASSETS: readonly VideoAsset[] = EXERCISES.filter(({ videoId }) => videoId !== null).map(
  createFakeAsset,
);

function waitForChunk(delayMs: number | undefined): Promise<void> {
  return delayMs ? new Promise((resolve) => setTimeout(resolve, delayMs)) : Promise.resolve();
}

export function createFakeVideoSource(fileStore: WritableVideoFileStore, assets = FAKE_VIDEO_ASSETS): FakeVideoSource {
  const requests: FakeRequest[] = [];
  const responsesByVideoId = new Map<string, FakeResponse>();
  let defaultResponse: FakeResponse = {};

  return {
    assets,
    requests,
    setResponse(response, videoId) {
      if (videoId) {
        responsesByVideoId.set(videoId, response);
      } else {
        responsesByVideoId.clear();
        defaultResponse = response;
      }
    },
    async fetch(remotePath, onProgress, signal) {
      const videoId = remotePath.slice(0, remotePath.indexOf('.'));
      const partialFileName = getPartialFileName(remotePath);
      const startByte = fileStore.getFileSize(partialFileName) ?? 0;
      const { fault, chunkDelayMs } = responsesByVideoId.get(videoId) ?? defaultResponse;
      requests.push({ videoId, startByte, signal });
      if (fault === 'neverAnswers') return new Promise(() => undefined);
      if (fault === 'notFound') throw new HttpStatusError(remotePath, 404);

      const body = fault && fault !== 'connectionLost' ? WRONG_BODIES[fault] : CLIP;
      for (let offset = startByte; offset < body.length; offset += CHUNK_BYTES) {
        await waitForChunk(chunkDelayMs);
        if (signal.aborted) return;
        onProgress(appendToFile(fileStore, partialFileName, body.subarray(offset, offset + CHUNK_BYTES)));
        if (fault === 'connectionLost') throw new Error(`Connection lost during GET "${remotePath}"`);
      }
    },
    discardPartial: (remotePath) => fileStore.deleteFile(getPartialFileName(remotePath)),
  };
}
